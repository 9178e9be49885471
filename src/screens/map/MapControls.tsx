import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '../../components/ToastOutlet';
import { createStylesHook } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../styles/tokens';

/** Holds the controls of one mode. They stay mounted while hidden, and so keep their state. */
export function MapLayer({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  const styles = useStyles();

  return (
    <View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
    >
      {children}
    </View>
  );
}

export function MapHeader({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>{children}</View>;
}

interface MapControlsProps {
  header?: ReactNode;
  /** Round buttons, stacked above the card. */
  buttons: ReactNode;
  card: ReactNode;
  /** The space beneath the card that must stay clear. */
  cardInset?: number;
  /** Reports the distance from the top of the card to the bottom of the window. */
  onBottomInsetChange: (bottomInset: number) => void;
}

/** Lays controls out over the map. Touches between them reach the map. */
export function MapControls({
  header,
  buttons,
  card,
  cardInset = 0,
  onBottomInsetChange,
}: MapControlsProps): ReactNode {
  const styles = useStyles();
  const frame = useSafeAreaFrame();

  return (
    <>
      <View
        style={styles.area}
        onLayout={({ nativeEvent }) =>
          onBottomInsetChange(frame.height - nativeEvent.layout.height)
        }
      >
        <MapHeader>{header}</MapHeader>
        <View style={styles.area}>
          <View style={styles.buttons}>{buttons}</View>
          <ToastOutlet edge="top" inset={0} />
        </View>
      </View>
      <View style={[styles.card, { marginBottom: Math.max(cardInset, spacing.md) }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cardContent}>
          {card}
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  visible: { pointerEvents: 'box-none' },
  hidden: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  header: { gap: 6, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    gap: 10,
    pointerEvents: 'box-none',
  },
  card: {
    maxHeight: '55%',
    marginHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  cardContent: { paddingHorizontal: spacing.lg },
}));
