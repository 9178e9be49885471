import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../styles/themes';
import { spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** With large text, the value wraps below the title instead of squeezing it. */
const MIN_TEXT_WIDTH = 70;

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** Usually an IconTile. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** For a row that opens another screen. */
  hasChevron?: boolean;
}

/** A row of a RowCard. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  trailing,
  hasChevron = false,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textMuted">{value}</Text> : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xxs },
});
