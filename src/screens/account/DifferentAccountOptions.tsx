import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialog';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useSyncGroupNames } from '../../hooks/useSyncGroupNames';
import { countPendingChanges } from '../../sync/pendingRecords';
import { linkAccount, linkAccountWithoutRecords } from '../../sync/syncSetup';
import { SyncSetupOption } from './SyncSetupOption';

export function DifferentAccountOptions(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const groupNames = useSyncGroupNames();
  const pendingCount = useAppState(countPendingChanges);
  const [isConfirming, setIsConfirming] = useState(false);

  // It fails only when storage does, which the screen's write-error banner reports.
  const removal = useMutation({
    mutationFn: () => linkAccountWithoutRecords(store, groupNames),
    onError: () => setIsConfirming(false),
  });

  return (
    <>
      <SyncSetupOption
        icon="copy-outline"
        title={t('sync.differentAccount.keep')}
        description={t('sync.differentAccount.keepDescription')}
        onPress={() => linkAccount(store, 'merge')}
      />
      <SyncSetupOption
        icon="trash-outline"
        title={t('sync.differentAccount.remove')}
        description={t('sync.differentAccount.removeDescription')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sync.differentAccount.confirmTitle')}
          message={
            pendingCount > 0
              ? t('sync.differentAccount.confirmUnsynced', { count: pendingCount })
              : t('sync.differentAccount.confirmSynced')
          }
          confirmLabel={t('sync.differentAccount.confirm')}
          isDestructive
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
