import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshSubscription } from '../account/refreshSubscription';
import { ApiError } from '../api/ApiError';
import { useApiClient } from '../contexts/ApiContext';
import { useAppStore } from '../contexts/StoreContext';
import { useToast } from '../contexts/ToastContext';
import { SyncEngine } from '../sync/SyncEngine';
import type { SyncReport } from '../sync/syncRun';
import { useSyncGroupNames } from './useSyncGroupNames';

/** Creates the app's one engine, and connects it to toasts and to the plan check. */
export function useSyncEngine(): SyncEngine {
  const { t } = useTranslation();
  const store = useAppStore();
  const client = useApiClient();
  const groupNames = useSyncGroupNames();
  const { showToast } = useToast();

  // If the check fails, the next 402 repeats it.
  const { mutate: checkPlan } = useMutation({
    mutationFn: () => refreshSubscription(store, client),
  });

  function showReport(report: SyncReport): void {
    const counts = [
      ['copied', report.copiedPlaceCount],
      ['reverted', report.revertedCount],
      ['refused', report.refusedCount],
    ] as const;
    const groupMessages = report.revokedGroupNames.map((name) =>
      t('sync.toasts.revoked', { name }),
    );
    const countMessages = counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`sync.toasts.${key}`, { count }));
    const message = [...groupMessages, ...countMessages].join(' ');

    if (message) {
      showToast({ message });
    }
  }

  function handleError(error: unknown): void {
    if (error instanceof ApiError && error.kind === 'planRequired') {
      checkPlan();
    }
  }

  const [engine] = useState(
    () => new SyncEngine({ store, client, groupNames, onReport: showReport, onError: handleError }),
  );

  return engine;
}
