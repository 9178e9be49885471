import type { Viewer } from '../domain/permissions';
import { isLive, type Group } from '../domain/records';
import { hasPlanAccess } from '../domain/session';
import { compareText } from '../domain/text';
import type { PersistedState } from './appState';

function getOccupiedGroupIds(entries: PersistedState['entries']): Set<string> {
  const groupIds = new Set<string>();

  entries.forEach(({ place }) => {
    if (isLive(place)) {
      groupIds.add(place.groupId);
    }
  });

  return groupIds;
}

/** Sorted by name. A deleted group stays visible while it has places, which another device can add. */
export function selectVisibleGroups({
  groups,
  entries,
}: Pick<PersistedState, 'groups' | 'entries'>): Group[] {
  const occupiedGroupIds = getOccupiedGroupIds(entries);

  return [...groups.values()]
    .filter((group) => isLive(group) || occupiedGroupIds.has(group.id))
    .sort((first, second) => compareText(first.name, second.name));
}

export function selectViewer({ session, sync }: PersistedState, now: number): Viewer {
  return {
    userCode: sync.dataOwner?.userCode ?? null,
    hasPlanAccess: hasPlanAccess(session.subscription, now),
  };
}
