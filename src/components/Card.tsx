import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn so that consecutive rows form a RowCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
