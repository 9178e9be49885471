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
  /** Shares a single file at once. Returns the files of a backup that has several, unshared. */
  exportFiles: (format: ExportFormat) => Promise<SharedFile[]>;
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
  const isExporting = useRef(false);

  function reportFailure(): false {
    showToast({ message: t('importExport.export.failed') });

    return false;
  }

  function shareFile(file: SharedFile): Promise<boolean> {
    return services.files.shareFile(file).then(() => true, reportFailure);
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

  async function exportFiles(format: ExportFormat): Promise<SharedFile[]> {
    if (isExporting.current) {
      return [];
    }

    isExporting.current = true;

    try {
      const files = await createFiles(format);

      if (files.length > 1) {
        return files;
      }

      setProgress(null);
      await Promise.all(files.map(shareFile));
    } catch {
      reportFailure();
    } finally {
      isExporting.current = false;
      setProgress(null);
    }

    return [];
  }

  return { progress, exportFiles, shareFile };
}
