import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSync, useSyncActivity } from '../../contexts/SyncContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useSyncStatus, useSyncTitle, type SyncStatus } from '../../hooks/useSyncStatus';
import { radius, spacing } from '../../styles/tokens';
import { useSyncDetail } from './useSyncDetail';

const ICONS: Record<SyncStatus, IconName> = {
  choiceWaiting: 'cloud-upload-outline',
  off: 'cloud-offline-outline',
  paused: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  syncing: 'sync-outline',
  failed: 'alert-circle-outline',
  idle: 'cloud-done-outline',
};

/** With less room than this for the text, the button wraps below it. */
const MIN_TEXT_WIDTH = 150;

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { syncNow } = useSync();
  const { progress } = useSyncActivity();
  const status = useSyncStatus();
  const title = useSyncTitle(status);
  const detail = useSyncDetail(status);

  return (
    <View style={styles.row}>
      <IconTile icon={ICONS[status]} tone={status === 'failed' ? 'plan' : 'tonal'} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
          {progress?.direction === 'upload' && (
            <View style={styles.progress}>
              <ProgressBar
                aria-label={t('sync.progressLabel')}
                animatedValue={progress.recordCount / progress.totalCount}
              />
            </View>
          )}
        </View>
        {(status === 'idle' || status === 'failed') && (
          <Button label={t('sync.syncNow')} tone="tonal" size="compact" onPress={syncNow} />
        )}
      </View>
      {status === 'syncing' && <ActivityIndicator color={colors.primary} aria-hidden />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  progress: { height: 4, marginTop: spacing.sm, borderRadius: radius.pill, overflow: 'hidden' },
});
