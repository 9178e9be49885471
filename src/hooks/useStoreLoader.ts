import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { i18n } from '../i18n';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { AppStore } from '../store/appState';
import { loadAppStore } from '../store/loadAppStore';

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; store: AppStore }
  | { status: 'failed'; error: unknown };

export function useStoreLoader(storage: KeyValueStorage): {
  loadState: LoadState;
  retryLoad: () => void;
} {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const isLoading = loadState.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }

    loadAppStore({
      storage,
      createId: randomUUID,
      getNow: () => Date.now(),
      regionCode: getLocales()[0].regionCode,
      groupNames: i18n.t('common.groupNames', { returnObjects: true }),
    }).then(
      (store) => setLoadState({ status: 'loaded', store }),
      (error: unknown) => setLoadState({ status: 'failed', error }),
    );
  }, [storage, isLoading]);

  return { loadState, retryLoad: () => setLoadState({ status: 'loading' }) };
}
