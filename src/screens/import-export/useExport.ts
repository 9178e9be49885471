import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../contexts/ClockContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { exportBackup } from '../../import-export/exportBackup';
import { exportCsv } from '../../import-export/exportCsv';
import { yieldToEventLoop } from '../../import-export/progress';
import type { SharedFile } from '../../services/FileService';

export type ExportFormat = 'backup' | 'csv';

interface ExportControls {
  progress: { format: ExportFormat; fraction: number } | null;
  /** The files of a backup that has several, for the user to share one by one. */
  backupParts: SharedFile[];
  clearBackupParts: () => void;
  startExport: (format: ExportFormat) => void;
  /** Resolves to false, after telling the user, when the file could not be shared. */
  shareFile: (file: SharedFile) => Promise<boolean>;
}

export function useExport(): ExportControls {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const services = useServices();
  const { showToast } = useToast();
  const [progress, setProgress] = useState<ExportControls['progress']>(null);
  const [backupParts, setBackupParts] = useState<SharedFile[]>([]);
  const isBusy = useRef(false);

  /** Ignores a call during another, since Android rejects a second share sheet. */
  async function runExclusively(task: () => Promise<void>): Promise<boolean> {
    if (isBusy.current) {
      return false;
    }

    try {
      isBusy.current = true;
      await task();

      return true;
    } catch {
      showToast({ message: t('importExport.export.failed') });

      return false;
    } finally {
      isBusy.current = false;
    }
  }

  async function createFiles(format: ExportFormat): Promise<SharedFile[]> {
    function showProgress(fraction: number): Promise<void> {
      setProgress({ format, fraction });

      return yieldToEventLoop();
    }

    await showProgress(0);

    return format === 'backup'
      ? exportBackup(store.getState(), today, showProgress)
      : [await exportCsv(store.getState(), today, showProgress)];
  }

  async function exportFiles(format: ExportFormat): Promise<void> {
    const files = await createFiles(format).finally(() => setProgress(null));
    const [firstFile] = files;

    if (firstFile && files.length === 1) {
      await services.files.shareFile(firstFile);
    } else {
      setBackupParts(files);
    }
  }

  return {
    progress,
    backupParts,
    clearBackupParts: () => setBackupParts([]),
    startExport: (format) => void runExclusively(() => exportFiles(format)),
    shareFile: (file) => runExclusively(() => services.files.shareFile(file)),
  };
}
