import { randomUUID } from 'node:crypto';

import { addDays } from '../../src/domain/calendarDate';
import { getDueState } from '../../src/domain/due';
import { GROUP_COLORS } from '../../src/domain/inputs';
import { createPlaceEntry } from '../../src/domain/placeEntry';
import type { PlaceStatus } from '../../src/domain/placeStatus';
import { createGroup, createPlace, createVisit } from '../../src/domain/recordFactories';
import type { Group, Place, Visit } from '../../src/domain/records';

/** Saturday at 12:10, in whichever time zone the tests run. */
export const TEST_NOW = new Date(2027, 0, 9, 12, 10).getTime();
export const TEST_TODAY = '2027-01-09';

/** The ID that `buildGroup` and `buildPlace` use by default. */
export const TEST_GROUP_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_POSITION = { lat: -34.9035, lng: -56.1612 };

export function getDateDaysAgo(dayCount: number) {
  return addDays(TEST_TODAY, -dayCount);
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  const input = { name: 'Lunch', intervalDays: 10, color: GROUP_COLORS.blue };

  return { ...createGroup(TEST_GROUP_ID, input, TEST_NOW), ...overrides };
}

export function buildPlaceInput(overrides = {}) {
  return {
    ...TEST_POSITION,
    name: 'Café Lune',
    groupId: TEST_GROUP_ID,
    address: null,
    note: null,
    providerId: null,
    hoursJson: null,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return { ...createPlace(randomUUID(), buildPlaceInput(), TEST_NOW), ...overrides };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    ...createVisit(randomUUID(), { placeId: randomUUID(), date: TEST_TODAY }, TEST_NOW),
    ...overrides,
  };
}

export function buildEntry({
  visitedDaysAgo = [],
  ...overrides
}: Partial<Place> & { visitedDaysAgo?: number[] } = {}) {
  const place = buildPlace(overrides);

  return createPlaceEntry(
    place,
    visitedDaysAgo.map((dayCount) =>
      buildVisit({ placeId: place.id, date: getDateDaysAgo(dayCount) }),
    ),
  );
}

export function buildPlaceStatus({
  dueRatio = Infinity,
  group = buildGroup(),
  place = buildPlace(),
} = {}): PlaceStatus {
  const daysSince = dueRatio === Infinity ? null : Math.round(dueRatio * group.intervalDays);

  return { place, group, daysSince, dueRatio, dueState: getDueState(dueRatio) };
}
