import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

interface GroupCardProps {
  group: Group;
  userCode: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function GroupCard({ group, userCode, isExpanded, onToggle }: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const membersQuery = useGroupMembers(group.id, isExpanded || group.shared);
  const { data } = membersQuery;
  const isOwner = isGroupOwner(viewer, group);

  const summary =
    group.shared && !data
      ? t('common.shared')
      : t('sharing.groups.memberCount', { count: data?.members.length ?? 1 });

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
          <InviteForm
            group={group}
            userCode={userCode}
            isFirstShare={!group.shared && !data?.invitations.length}
          />
        </View>
      )}
      {isExpanded && !isOwner && <LeaveGroupRow group={group} userCode={userCode} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
