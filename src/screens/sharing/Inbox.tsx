import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/Skeleton';
import { useIsConnected } from '../../contexts/ApiContext';
import { formatUserCode } from '../../domain/userCode';
import { useInvitations } from '../../hooks/useInvitations';
import { InvitationCard } from './InvitationCard';
import { isUnreachable } from './sharingErrors';
import { useRefreshSharing } from './useRefreshSharing';

function EmptyInbox({ userCode }: { userCode: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowCard>
      <ListRow
        title={t('sharing.inbox.emptyTitle')}
        subtitle={t('sharing.inbox.emptyMessage', { userCode: formatUserCode(userCode) })}
        leading={<IconTile icon="mail-open-outline" />}
        hasChevron
        onPress={() => navigation.navigate('Account')}
      />
    </RowCard>
  );
}

export function Inbox({ userCode }: { userCode: string }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const refreshSharing = useRefreshSharing();
  const { data: invitations, error, isLoading } = useInvitations();
  const problem = !isConnected || isUnreachable(error) ? 'offline' : 'loadFailed';

  return (
    <>
      {(error || !isConnected) && (
        <Banner
          tone="tonal"
          icon={problem === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={t(`sharing.${problem}.title`)}
          message={t(`sharing.${problem}.message`)}
          action={isConnected ? { label: t('common.retry'), onPress: refreshSharing } : undefined}
        />
      )}
      {(invitations || isLoading) && (
        <SectionTitle title={t('sharing.inbox.title')} count={invitations?.length || undefined} />
      )}
      {isLoading && (
        <RowCard>
          <SkeletonRows rowCount={1} />
        </RowCard>
      )}
      {invitations?.length === 0 && <EmptyInbox userCode={userCode} />}
      {invitations?.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}
