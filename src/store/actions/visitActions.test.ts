import { buildEntry, getDateDaysAgo, TEST_NOW, TEST_TODAY } from '../../../test/support/builders';
import { createTestStore } from '../../../test/support/createTestStore';
import { getVisits } from '../../domain/placeEntry';
import { selectPlaceStatus } from '../rankedPlaces';
import { deleteVisits, recordVisit } from './visitActions';

const PLACE_ID = 'place-01';

let store;

function getStoredDaysSince() {
  return selectPlaceStatus(store.getState(), PLACE_ID, TEST_TODAY).daysSince;
}

beforeEach(async () => {
  ({ store } = await createTestStore({
    entries: [buildEntry({ id: PLACE_ID })],
    getNow: () => TEST_NOW,
  }));
});

it('reports a second visit on the same date as already recorded', () => {
  recordVisit(store, PLACE_ID);

  expect(recordVisit(store, PLACE_ID)).toEqual({ outcome: 'alreadyRecorded' });
});

it('records a date again after its visit was deleted', () => {
  deleteVisits(store, PLACE_ID, [recordVisit(store, PLACE_ID).visitId]);

  expect(recordVisit(store, PLACE_ID).outcome).toBe('recorded');
});

it('keeps the latest date when an earlier visit is added', () => {
  recordVisit(store, PLACE_ID, getDateDaysAgo(2));
  recordVisit(store, PLACE_ID, getDateDaysAgo(9));

  expect(getStoredDaysSince()).toBe(2);
});

it.each(['2027-01-10', '2026-02-30', 'yesterday'])('refuses the date %s', (date) => {
  expect(() => recordVisit(store, PLACE_ID, date)).toThrow(
    expect.objectContaining({ code: 'invalidVisitDate' }),
  );
});

it('restores the never-visited state when the only visit is deleted', () => {
  deleteVisits(store, PLACE_ID, [recordVisit(store, PLACE_ID).visitId]);

  expect(getStoredDaysSince()).toBeNull();
});

it('advances updatedAt when the clock has not moved', () => {
  deleteVisits(store, PLACE_ID, [recordVisit(store, PLACE_ID).visitId]);

  expect(getVisits(store.getState().entries.get(PLACE_ID))).toMatchObject([
    { updatedAt: TEST_NOW + 1 },
  ]);
});
