import moment from 'moment';

import { addDays, toCalendarDate } from '../../src/domain/calendarDate';
import { createPlaceEntry, type PlaceEntry } from '../../src/domain/placeEntry';
import { createGroup, createPlace, createVisit } from '../../src/domain/recordFactories';
import { WEEKDAYS } from '../../src/domain/weeklyHours';
import type { AppStore } from '../../src/store/appState';
import { putRecords } from '../../src/store/putRecords';
import { DEMO_GROUPS, type DemoGroup, type DemoPlace } from './demoData';

function createDemoEntry(store: AppStore, demoPlace: DemoPlace, groupId: string): PlaceEntry {
  const { times, note = null, savedDaysAgo, visitedDaysAgo, ...fields } = demoPlace;
  const now = store.getNow();
  const today = toCalendarDate(now);
  const hoursJson = times
    ? JSON.stringify(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, times])))
    : null;

  const input = { ...fields, groupId, note, hoursJson, providerId: null };
  const place = createPlace(
    store.createId(),
    input,
    moment(now).subtract(savedDaysAgo, 'days').valueOf(),
  );
  const visits = visitedDaysAgo.map((daysAgo) =>
    createVisit(store.createId(), { placeId: place.id, date: addDays(today, -daysAgo) }, now),
  );

  return createPlaceEntry(place, visits);
}

/** Replaces the records of `store` with `demoGroups`, dated relative to today. */
export function seedDemoData(store: AppStore, demoGroups: DemoGroup[] = DEMO_GROUPS): void {
  store.setState({ groups: new Map(), entries: new Map() });

  for (const { places, ...groupInput } of demoGroups) {
    const group = createGroup(store.createId(), groupInput, store.getNow());

    putRecords(store, {
      groups: [group],
      entries: places.map((place) => createDemoEntry(store, place, group.id)),
    });
  }
}
