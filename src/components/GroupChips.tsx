import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../domain/records';
import type { GroupFilter } from '../hooks/useGroupFilter';
import { Chip, type ChipProps } from './Chip';
import { GroupSwatch } from './GroupSwatch';

interface GroupChipProps extends Omit<ChipProps, 'label'> {
  group: Group;
  isSelected: boolean;
}

export function GroupChip({ group, isSelected, ...chipProps }: GroupChipProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Chip
      label={group.name}
      aria-label={group.shared ? t('common.sharedGroupName', { name: group.name }) : group.name}
      icon={isSelected ? 'checkmark' : undefined}
      leading={!isSelected && <GroupSwatch color={group.color} />}
      trailingIcon={group.shared ? 'people' : undefined}
      isSelected={isSelected}
      {...chipProps}
    />
  );
}

interface GroupFilterChipsProps {
  filter: GroupFilter;
  isFloating?: boolean;
}

/** "All" and one chip per group, for a ChipRow. */
export function GroupFilterChips({ filter, isFloating }: GroupFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { groups, groupId, setGroupId } = filter;

  return (
    <>
      <Chip
        label={t('common.allGroups')}
        isSelected={groupId === null}
        isFloating={isFloating}
        onPress={() => setGroupId(null)}
      />
      {groups.map((group) => (
        <GroupChip
          key={group.id}
          group={group}
          isSelected={group.id === groupId}
          isFloating={isFloating}
          onPress={() => setGroupId(group.id === groupId ? null : group.id)}
        />
      ))}
    </>
  );
}
