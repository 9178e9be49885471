import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { useImportSession } from './useImportSession';

export function useUndoImport(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const session = useImportSession();
  const { showToast } = useToast();

  return async () => {
    const count = session.undoLastImport()?.keptPlaceCount;

    // An undo takes several writes, and is confirmed only once stored. A failed write has its own banner.
    const [write] = await Promise.allSettled([store.flushWrites()]);

    if (write.status === 'fulfilled') {
      showToast({
        message: count
          ? t('importExport.undo.undoneExcept', { count })
          : t('importExport.undo.undone'),
      });
    }
  };
}
