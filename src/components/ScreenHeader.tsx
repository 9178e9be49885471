import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { fonts, spacing } from '../styles/tokens';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_TITLE_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
}

export function ScreenHeader({ title, isTab = false }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasRoomForName = !useIsNarrowScreen() || isTab;

  return (
    <LinearGradient
      colors={gradients.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ paddingTop: insets.top }}
    >
      <View style={styles.row}>
        {!isTab && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            tone="header"
            size={36}
            style={styles.backButton}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          variant="title"
          color="onHeader"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.wordmark} aria-hidden>
          <BrandMark height={17} />
          {hasRoomForName && (
            <Text variant="label" color="onHeader" allowFontScaling={false} style={styles.appName}>
              {t('common.appName')}
            </Text>
          )}
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  backButton: { marginLeft: -spacing.xs },
  title: { flex: 1 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  appName: { fontFamily: fonts.bold },
});
