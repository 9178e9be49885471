import { useMemo } from 'react';

import { useAppState } from '../contexts/StoreContext';
import type { Group } from '../domain/records';
import { selectVisibleGroups } from '../store/selectors';

export function useGroups(): Group[] {
  const groups = useAppState((state) => state.groups);
  const entries = useAppState((state) => state.entries);

  return useMemo(() => selectVisibleGroups({ groups, entries }), [groups, entries]);
}
