import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '../../account/deleteAccount';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/Dialog';
import { useAppState } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { isRenewing } from '../../domain/session';
import { useAccountDependencies } from '../../hooks/useAccountDependencies';
import { ManagePlanButton } from '../plan/ManagePlanButton';
import { useStoreLabel } from '../plan/useStoreLabel';

export function DeleteAccountDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dependencies = useAccountDependencies();
  const storeLabel = useStoreLabel();
  const isPlanRenewing = useAppState(({ session }) => isRenewing(session.subscription));

  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => deleteAccount(dependencies),
    onSuccess: () => showToast({ message: t('account.delete.done') }),
  });

  // A request that has been sent cannot be canceled.
  function dismissUnlessPending(): void {
    if (!isPending) {
      onDismiss();
    }
  }

  return (
    <ConfirmDialog
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      confirmLabel={t('account.delete.confirm')}
      isDestructive
      isLoading={isPending}
      onConfirm={() => mutate()}
      onDismiss={dismissUnlessPending}
    >
      {isPlanRenewing && (
        <>
          <Banner
            tone="plan"
            icon="diamond-outline"
            title={t('account.delete.planTitle')}
            message={t('account.delete.planMessage', { store: storeLabel })}
          />
          <ManagePlanButton tone="tonal" size="compact" />
        </>
      )}
      {isError && (
        <Banner
          tone="dangerTonal"
          icon="alert-circle"
          title={t('account.delete.failedTitle')}
          message={t('account.delete.failedMessage')}
        />
      )}
    </ConfirmDialog>
  );
}
