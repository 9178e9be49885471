import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { SharedFile } from '../../services/FileService';

interface BackupPartsDialogProps {
  files: SharedFile[];
  shareFile: (file: SharedFile) => Promise<boolean>;
  onDismiss: () => void;
}

/** The share sheet takes one file at a time. */
export function BackupPartsDialog({
  files,
  shareFile,
  onDismiss,
}: BackupPartsDialogProps): ReactNode {
  const { t } = useTranslation();
  const [sharedNames, setSharedNames] = useState<string[]>([]);

  async function sharePart(file: SharedFile): Promise<void> {
    if (await shareFile(file)) {
      setSharedNames((names) => [...names, file.name]);
    }
  }

  return (
    <Dialog
      title={t('importExport.export.partsTitle', { count: files.length })}
      message={t('importExport.export.partsMessage')}
      onDismiss={onDismiss}
    >
      {files.map((file, index) => (
        <Button
          key={file.name}
          label={t('importExport.export.sharePart', { number: index + 1, total: files.length })}
          icon="share-outline"
          tone={sharedNames.includes(file.name) ? 'tonal' : 'primary'}
          onPress={() => void sharePart(file)}
        />
      ))}
      <Button label={t('common.done')} tone="neutral" onPress={onDismiss} />
    </Dialog>
  );
}
