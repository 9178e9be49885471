import { useState } from 'react';

import type { Group } from '../domain/records';
import { useGroups } from './useGroups';

export interface GroupFilter {
  groups: Group[];
  /** Null selects every group. */
  groupId: string | null;
  setGroupId: (groupId: string | null) => void;
}

/** Falls back to every group when the selected one is deleted. */
export function useGroupFilter(): GroupFilter {
  const groups = useGroups();
  const [selectedId, setGroupId] = useState<string | null>(null);
  const groupId = groups.some(({ id }) => id === selectedId) ? selectedId : null;

  return { groups, groupId, setGroupId };
}
