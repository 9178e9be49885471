import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupMembers } from '../../api/generated';
import { Divider } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SkeletonRows } from '../../components/Skeleton';
import type { Group } from '../../domain/records';
import { InviteeRow } from './InviteeRow';
import { MemberRow } from './MemberRow';
import { UserRow } from './UserRow';

interface MemberListProps {
  group: Group;
  userCode: string;
  query: UseQueryResult<GroupMembers | null>;
}

export function MemberList({ group, userCode, query }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const { data, isLoading, isEnabled, refetch } = query;

  if (isLoading) {
    return <SkeletonRows rowCount={group.shared ? 2 : 1} />;
  }

  if (data === undefined) {
    return (
      <ListRow
        title={t('sharing.members.unavailable')}
        titleColor="textMuted"
        subtitle={isEnabled && t('common.retry')}
        leading={<IconTile icon={isEnabled ? 'refresh' : 'cloud-offline-outline'} tone="neutral" />}
        onPress={isEnabled ? () => refetch() : undefined}
      />
    );
  }

  if (data === null) {
    return group.shared ? (
      <ListRow
        title={t('sharing.members.noLongerMember')}
        leading={<IconTile icon="person-remove-outline" tone="neutral" />}
      />
    ) : (
      <UserRow userCode={userCode} subtitle={t('sharing.members.youOwner')} />
    );
  }

  return (
    <>
      {data.members.map((member, index) => (
        <Fragment key={member.userCode}>
          {index > 0 && <Divider />}
          <MemberRow group={group} member={member} userCode={userCode} />
        </Fragment>
      ))}
      {data.invitations.map((invitation) => (
        <Fragment key={invitation.id}>
          <Divider />
          <InviteeRow invitation={invitation} canRevoke={invitation.fromCode === userCode} />
        </Fragment>
      ))}
    </>
  );
}
