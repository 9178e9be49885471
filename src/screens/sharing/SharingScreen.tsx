import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { usePlan } from '../../contexts/SessionContext';
import { useAppState } from '../../contexts/StoreContext';
import { isLapsed } from '../../domain/planState';
import { useGroups } from '../../hooks/useGroups';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { useSyncSetupChoice } from '../../hooks/useSyncSetupChoice';
import type { RootScreenProps } from '../../navigation/routes';
import { isAccountLinked } from '../../sync/syncSetup';
import { SharingContent } from './SharingContent';
import { SharingIntro } from './SharingIntro';

export function SharingScreen({ route }: RootScreenProps<'Sharing'>): ReactNode {
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const planState = usePlan().state;
  const needsSetup = useSyncSetupChoice() !== null;
  const hasSharedGroup = useGroups().some((group) => group.shared);
  const isLinked = useAppState(isAccountLinked);
  // Until the account is linked, the phone's shared groups are those of a previous account.
  const needsPlan = planState === 'none' || (isLapsed(planState) && hasSharedGroup && !isLinked);
  const title = t('sharing.title');

  if (!account) {
    return (
      <Screen title={title}>
        <SharingIntro requirement={hasSharedGroup ? 'signInAgain' : 'signIn'} />
      </Screen>
    );
  }

  if (planState === 'checking') {
    return (
      <Screen title={title}>
        <RowCard>
          <SkeletonRows rowCount={3} />
        </RowCard>
      </Screen>
    );
  }

  if (needsPlan || needsSetup) {
    return (
      <Screen title={title}>
        <SharingIntro requirement={needsSetup ? 'setup' : 'plan'} />
      </Screen>
    );
  }

  return (
    <Screen title={title} isScrollable={false}>
      <SharingContent userCode={account.userCode} initialGroupId={route.params?.groupId} />
    </Screen>
  );
}
