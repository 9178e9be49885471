import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../contexts/StoreContext';
import { useToast } from '../contexts/ToastContext';
import { ActionError } from '../store/actions/ActionError';
import type { AppStore } from '../store/appState';

/** Returns a function that runs store actions. When one is refused, it stops and shows the reason. */
export function useRunAction(): (action: (store: AppStore) => void) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showToast } = useToast();

  return useCallback(
    (action) => {
      try {
        action(store);
      } catch (error) {
        if (!(error instanceof ActionError)) {
          throw error;
        }

        showToast({ message: t(`common.actionErrors.${error.code}`) });
      }
    },
    [store, showToast, t],
  );
}
