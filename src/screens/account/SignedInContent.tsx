import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../account/session';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { DetailedLapsedPlanBanner } from '../../components/LapsedPlanBanner';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../contexts/ToastContext';
import type { Account } from '../../domain/session';
import { useAccountDependencies } from '../../hooks/useAccountDependencies';
import { PlanRow } from '../plan/PlanRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SyncSetupCard } from './SyncSetupCard';
import { SyncStatusRow } from './SyncStatusRow';
import { UserCodeCard } from './UserCodeCard';

export function SignedInContent({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dependencies = useAccountDependencies();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  // The session ends even if the token cannot be deleted; the next launch deletes it.
  const signOutMutation = useMutation({
    mutationFn: () => signOut(dependencies),
    onSettled: () => showToast({ message: t('account.signOut.done') }),
  });

  return (
    <>
      <SyncSetupCard />
      <DetailedLapsedPlanBanner />
      <UserCodeCard userCode={account.userCode} />

      <RowCard>
        <SyncStatusRow />
        <PlanRow />
        <ListRow
          title={t('account.signedInWith', {
            provider: t(`account.providers.${account.provider}`),
          })}
          leading={<IconTile icon="key-outline" />}
        />
      </RowCard>

      <RowCard>
        <ListRow
          title={t('account.signOut.title')}
          subtitle={t('account.signOut.hint')}
          leading={<IconTile icon="log-out-outline" />}
          onPress={() => signOutMutation.mutate()}
        />
        <ListRow
          title={t('account.delete.action')}
          titleColor="error"
          leading={<IconTile icon="trash-outline" tone="dangerTonal" />}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </RowCard>

      {isDeleteDialogOpen && <DeleteAccountDialog onDismiss={() => setIsDeleteDialogOpen(false)} />}
    </>
  );
}
