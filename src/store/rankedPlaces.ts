/** Memoized, so that all screens share one ranking and an unchanged place keeps its status object. */
import { getDayNumber } from '../domain/calendarDate';
import type { PlaceEntry } from '../domain/placeEntry';
import { getPlaceStatus, type PlaceStatus } from '../domain/placeStatus';
import { sortByDueRatio } from '../domain/ranking';
import { isLive } from '../domain/records';
import type { PersistedState } from './appState';

type Groups = PersistedState['groups'];

const statusCache = new WeakMap<PlaceEntry, { todayNumber: number; status: PlaceStatus }>();
const rankingCache = new WeakMap<
  PersistedState['entries'],
  { groups: Groups; today: string; ranking: PlaceStatus[] }
>();

/** Returns undefined for a deleted place, and for one whose group has not synced yet. */
function getVisibleStatus(
  entry: PlaceEntry,
  groups: Groups,
  todayNumber: number,
): PlaceStatus | undefined {
  const group = groups.get(entry.place.groupId);

  if (!group || !isLive(entry.place)) {
    return undefined;
  }

  const cached = statusCache.get(entry);

  if (cached?.todayNumber === todayNumber && cached.status.group === group) {
    return cached.status;
  }

  const status = getPlaceStatus(entry, group, todayNumber);
  statusCache.set(entry, { todayNumber, status });

  return status;
}

export function selectPlaceStatus(
  state: PersistedState,
  placeId: string,
  today: string,
): PlaceStatus | undefined {
  const entry = state.entries.get(placeId);

  return entry && getVisibleStatus(entry, state.groups, getDayNumber(today));
}

/** Returns every visible place, the most due first. */
export function selectRankedPlaces(
  { entries, groups }: PersistedState,
  today: string,
): PlaceStatus[] {
  const cached = rankingCache.get(entries);

  if (cached?.groups === groups && cached.today === today) {
    return cached.ranking;
  }

  const todayNumber = getDayNumber(today);
  const statuses = Array.from(entries.values(), (entry) =>
    getVisibleStatus(entry, groups, todayNumber),
  );
  const ranking = sortByDueRatio(statuses.filter((status) => status !== undefined));
  rankingCache.set(entries, { groups, today, ranking });

  return ranking;
}
