import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useTheme } from '../../contexts/ThemeContext';
import { toPercent } from '../../import-export/progress';
import { BackupPartsDialog } from './BackupPartsDialog';
import { useExport } from './useExport';

const FORMATS = [
  { format: 'backup', icon: 'archive-outline' },
  { format: 'csv', icon: 'reader-outline' },
] as const;

export function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { progress, backupParts, clearBackupParts, startExport, shareFile } = useExport();

  return (
    <>
      <SectionTitle title={t('importExport.export.title')} />
      <RowCard>
        {FORMATS.map(({ format, icon }) => {
          const isPreparing = progress?.format === format;

          return (
            <ListRow
              key={format}
              title={t(`importExport.export.${format}.title`)}
              subtitle={
                isPreparing
                  ? t('importExport.export.preparing', { percent: toPercent(progress.fraction) })
                  : t(`importExport.export.${format}.subtitle`)
              }
              leading={<IconTile icon={icon} />}
              trailing={
                isPreparing ? (
                  <ActivityIndicator color={colors.primary} aria-hidden />
                ) : (
                  <Icon name="share-outline" color="primary" />
                )
              }
              aria-busy={isPreparing}
              onPress={() => startExport(format)}
            />
          );
        })}
      </RowCard>
      {backupParts.length > 0 && (
        <BackupPartsDialog files={backupParts} shareFile={shareFile} onDismiss={clearBackupParts} />
      )}
    </>
  );
}
