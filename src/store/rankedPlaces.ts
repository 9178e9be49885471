/** Memoized, so that all screens share one ranking and an unchanged place keeps its status object. */
import { getDayNumber } from '../domain/calendarDate';
import type { PlaceEntry } from '../domain/placeEntry';
import { getPlaceStatus, type PlaceStatus } from '../domain/placeStatus';
import { mergeIntoRanking } from '../domain/ranking';
import { isLive } from '../domain/records';
import type { PersistedState } from './appState';

type Groups = PersistedState['groups'];

interface RankedEntries {
  entries: PersistedState['entries'];
  today: string;
  ranking: PlaceStatus[];
}

const statusCache = new WeakMap<PlaceEntry, { todayNumber: number; status: PlaceStatus }>();

/** Keyed by the groups, which a visit leaves unchanged, so that the ranking before it is found. */
const rankingCache = new WeakMap<Groups, RankedEntries>();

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

/** Ranks only the entries that differ from those of `previous`. */
function updateRanking(
  previous: RankedEntries,
  { entries, groups }: PersistedState,
): PlaceStatus[] {
  const todayNumber = getDayNumber(previous.today);
  const changedEntries = [...entries.values()].filter(
    (entry) => previous.entries.get(entry.place.id) !== entry,
  );
  const changedStatuses = changedEntries
    .map((entry) => getVisibleStatus(entry, groups, todayNumber))
    .filter((status) => status !== undefined);
  const unchangedRanking = previous.ranking.filter(
    ({ place }) => previous.entries.get(place.id) === entries.get(place.id),
  );

  return mergeIntoRanking(unchangedRanking, changedStatuses);
}

/** Returns every visible place, the most due first. */
export function selectRankedPlaces(state: PersistedState, today: string): PlaceStatus[] {
  const { entries, groups } = state;
  const cached = rankingCache.get(groups);
  const previous = cached?.today === today ? cached : { entries: new Map(), today, ranking: [] };

  if (previous.entries === entries) {
    return previous.ranking;
  }

  const ranking = updateRanking(previous, state);
  rankingCache.set(groups, { entries, today, ranking });

  return ranking;
}
