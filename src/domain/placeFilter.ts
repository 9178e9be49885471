import type { PlaceStatus } from './placeStatus';
import type { Place } from './records';
import { foldText } from './text';
import {
  getMinuteOfDay,
  getWeekdayIndex,
  isOpenAt,
  parseWeeklyHours,
  type WeeklyHours,
} from './weeklyHours';

// A visit does not replace its Place object, so these survive it.
const searchTextCache = new WeakMap<Place, string>();
const weeklyHoursCache = new WeakMap<Place, WeeklyHours | null>();

/** The answers of "Open now" for one minute of the week. */
let closedCache = {
  weekdayIndex: 0,
  minuteOfDay: 0,
  isClosedByPlace: new WeakMap<Place, boolean>(),
};

function getSearchText(place: Place): string {
  let searchText = searchTextCache.get(place);

  if (searchText === undefined) {
    searchText = foldText(`${place.name} ${place.note ?? ''}`);
    searchTextCache.set(place, searchText);
  }

  return searchText;
}

function getWeeklyHours(place: Place): WeeklyHours | null {
  let weeklyHours = weeklyHoursCache.get(place);

  if (weeklyHours === undefined) {
    weeklyHours = parseWeeklyHours(place.hoursJson);
    weeklyHoursCache.set(place, weeklyHours);
  }

  return weeklyHours;
}

function isPlaceClosed(place: Place, weekdayIndex: number, minuteOfDay: number): boolean {
  if (closedCache.weekdayIndex !== weekdayIndex || closedCache.minuteOfDay !== minuteOfDay) {
    closedCache = { weekdayIndex, minuteOfDay, isClosedByPlace: new WeakMap() };
  }

  let isClosed = closedCache.isClosedByPlace.get(place);

  if (isClosed === undefined) {
    const weeklyHours = getWeeklyHours(place);
    isClosed = weeklyHours !== null && !isOpenAt(weeklyHours, weekdayIndex, minuteOfDay);
    closedCache.isClosedByPlace.set(place, isClosed);
  }

  return isClosed;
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
  const weekdayIndex = getWeekdayIndex(now);
  const minuteOfDay = getMinuteOfDay(now);

  return statuses.filter(({ place }) => !isPlaceClosed(place, weekdayIndex, minuteOfDay));
}
