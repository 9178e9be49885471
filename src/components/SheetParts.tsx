import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const SHEET_HANDLE_HEIGHT = 18;

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string | null;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="titleLarge" role="heading">
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        tone="neutral"
        size={32}
        iconSize={20}
        style={styles.closeButton}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  indicator: { width: 36, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1, paddingTop: 6 },
  closeButton: { marginRight: -6 },
}));
