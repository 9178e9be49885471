import { DEFAULT_INTERVAL_DAYS, GROUP_COLORS } from '../domain/inputs';
import { createGroup } from '../domain/recordFactories';
import type { Group } from '../domain/records';
import type { PersistedState } from './appState';

/** The `updatedAt` of a group that the app made and nobody edited. Any synced version wins over it. */
export const UNEDITED_TIMESTAMP = 0;

export interface InitialGroupNames {
  default: string;
  recovered: string;
}

export function createUneditedGroup(id: string, name: string): Group {
  const input = { name, intervalDays: DEFAULT_INTERVAL_DAYS, color: GROUP_COLORS.blue };

  return createGroup(id, input, UNEDITED_TIMESTAMP);
}

/**
 * Returns the groups of a device that has none in storage. Places without groups mean that the
 * groups were lost. Each recovery group keeps the lost ID, so that sync can restore the original.
 */
export function createInitialGroups(
  entries: PersistedState['entries'],
  names: InitialGroupNames,
  createId: () => string,
): Map<string, Group> {
  const lostIds = new Set(Array.from(entries.values(), ({ place }) => place.groupId));
  const groups = Array.from(lostIds, (id, index) =>
    createUneditedGroup(id, index === 0 ? names.recovered : `${names.recovered} ${index + 1}`),
  );

  if (groups.length === 0) {
    groups.push(createUneditedGroup(createId(), names.default));
  }

  return new Map(groups.map((group) => [group.id, group]));
}
