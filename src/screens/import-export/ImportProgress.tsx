import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/IconIllustration';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ProgressStage } from '../../import-export/importStage';
import { toPercent } from '../../import-export/progress';
import { radius, spacing } from '../../styles/tokens';
import { useImportSession } from './useImportSession';

export function ImportProgress({ stage }: { stage: ProgressStage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useImportSession();
  const title = t(`importExport.progress.${stage.name}`);
  const icon = stage.name === 'reading' ? 'document-text-outline' : 'location-outline';
  const percent = toPercent(stage.fraction);

  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<IconIllustration icon={icon} />}
      title={title}
      message={stage.fileName}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="secondaryStrong" color="textMuted" aria-hidden>
        {t('importExport.progress.percent', { percent })}
      </Text>
      <Button label={t('common.cancel')} tone="text" onPress={() => session.resetStage()} />
    </EmptyState>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: '100%',
    maxWidth: 260,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: spacing.sm,
    minWidth: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
