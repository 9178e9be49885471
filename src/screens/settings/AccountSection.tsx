import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useAppState } from '../../contexts/StoreContext';
import { useInvitationCount } from '../../hooks/useInvitationCount';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { useSyncSetupChoice } from '../../hooks/useSyncSetupChoice';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { PlanRow } from '../plan/PlanRow';

function useAccountSummary(): string {
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const isExpired = useAppState(({ session }) => session.status === 'expired');
  const syncSummary = useSyncSummary();

  if (!account) {
    return t(isExpired ? 'account.settings.expired' : 'account.settings.signedOut');
  }

  const provider = t(`account.providers.${account.provider}`);

  return syncSummary ?? t('account.signedInWith', { provider });
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountSummary = useAccountSummary();
  const needsSyncSetup = useSyncSetupChoice() !== null;
  const invitationCount = useInvitationCount();

  return (
    <RowCard>
      <ListRow
        title={t('account.title')}
        subtitle={accountSummary}
        leading={<IconTile icon="person-outline" />}
        trailing={needsSyncSetup && <Tag tone="primary" label={t('account.settings.setUpSync')} />}
        hasChevron
        onPress={() => navigation.navigate('Account')}
      />
      <PlanRow />
      <ListRow
        title={t('account.settings.sharing')}
        leading={<IconTile icon="people-outline" />}
        trailing={
          invitationCount > 0 && (
            <Tag
              tone="primary"
              label={t('account.settings.invitations', { count: invitationCount })}
            />
          )
        }
        hasChevron
        onPress={() => navigation.navigate('Sharing')}
      />
    </RowCard>
  );
}
