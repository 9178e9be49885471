import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GroupMembers } from '../../api/generated';
import { RowCard } from '../../components/Card';
import { GroupSwatch } from '../../components/GroupSwatch';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ReadOnlyGroupNotice } from '../../components/ReadOnlyGroupNotice';
import { isGroupOwner, isGroupReadOnly } from '../../domain/permissions';
import type { Group } from '../../domain/records';
import { useViewer } from '../../hooks/useViewer';
import { spacing } from '../../styles/tokens';
import { InviteForm } from './InviteForm';
import { LeaveGroupRow } from './LeaveGroupRow';
import { MemberList } from './MemberList';
import { useGroupMembers } from './useGroupMembers';

interface SharingGroupCardProps {
  group: Group;
  userCode: string;
  isExpanded: boolean;
  onToggle: () => void;
}

function formatSummary(t: TFunction, group: Group, groupMembers?: GroupMembers | null): string {
  if (!groupMembers) {
    return group.shared ? t('common.shared') : t('sharing.groups.memberCount', { count: 1 });
  }

  const { members, invitations } = groupMembers;

  return members.length === 1 && invitations.length > 0
    ? t('sharing.groups.inviteeCount', { count: invitations.length })
    : t('sharing.groups.memberCount', { count: members.length });
}

export function SharingGroupCard({
  group,
  userCode,
  isExpanded,
  onToggle,
}: SharingGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const membersQuery = useGroupMembers(group.id, isExpanded || group.shared);
  const isOwner = isGroupOwner(viewer, group);
  const summary = formatSummary(t, group, membersQuery.data);

  return (
    <RowCard>
      <ListRow
        title={group.name}
        value={summary}
        leading={<GroupSwatch color={group.color} />}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        aria-label={`${group.name}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && <MemberList group={group} userCode={userCode} query={membersQuery} />}
      {isExpanded && isGroupReadOnly(viewer, group) && (
        <View style={styles.section}>
          <ReadOnlyGroupNotice group={group} />
        </View>
      )}
      {isExpanded && isOwner && viewer.hasPlanAccess && (
        <View style={styles.section}>
          <InviteForm group={group} userCode={userCode} isFirstShare={!group.shared} />
        </View>
      )}
      {isExpanded && !isOwner && <LeaveGroupRow group={group} userCode={userCode} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
