import { getOpenStatus } from './openingHours';
import type { PlaceStatus } from './placeStatus';
import type { Place } from './records';
import { foldText } from './text';

const searchTextCache = new WeakMap<Place, string>();

function getSearchText(place: Place): string {
  let searchText = searchTextCache.get(place);

  if (searchText === undefined) {
    searchText = foldText(`${place.name} ${place.note ?? ''}`);
    searchTextCache.set(place, searchText);
  }

  return searchText;
}

/** A null `groupId` keeps every group. */
export function filterByGroup(statuses: PlaceStatus[], groupId: string | null): PlaceStatus[] {
  return groupId === null ? statuses : statuses.filter(({ group }) => group.id === groupId);
}

/** Keeps the places whose name or note contains every word of `query`. */
export function filterByText(statuses: PlaceStatus[], query: string): PlaceStatus[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);

  if (words.length === 0) {
    return statuses;
  }

  return statuses.filter(({ place }) => words.every((word) => getSearchText(place).includes(word)));
}

/** Keeps places with unknown hours, since they may be open. */
export function excludeClosedPlaces(statuses: PlaceStatus[], now: Date): PlaceStatus[] {
  return statuses.filter(({ place }) => getOpenStatus(place.hoursJson, now).state !== 'closed');
}
