import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useImportSession } from './useImportSession';

export function useUndoImport(): () => void {
  const { t } = useTranslation();
  const session = useImportSession();
  const { showToast } = useToast();

  return () => {
    const count = session.undoLastImport()?.keptPlaceCount;

    showToast({
      message: count
        ? t('importExport.undo.undoneExcept', { count })
        : t('importExport.undo.undone'),
    });
  };
}
