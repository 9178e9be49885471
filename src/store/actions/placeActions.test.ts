import {
  buildEntry,
  buildGroup,
  buildPlaceInput,
  TEST_NOW,
  TEST_TODAY,
} from '../../../test/support/builders';
import { createTestStore } from '../../../test/support/createTestStore';
import { selectRankedPlaces } from '../rankedPlaces';
import { addPlace, deletePlace, restorePlace, updatePlace } from './placeActions';

const PLACE_ID = 'place-01';

let store;

function getPlace() {
  return store.getState().entries.get(PLACE_ID).place;
}

beforeEach(async () => {
  ({ store } = await createTestStore({
    groups: [buildGroup(), buildGroup({ id: 'coffee' })],
    entries: [buildEntry({ id: PLACE_ID, isPending: false, visitedDaysAgo: [3] })],
    getNow: () => TEST_NOW,
  }));
});

it('refuses a place in an unknown group', () => {
  expect(() => addPlace(store, buildPlaceInput({ groupId: 'unknown' }))).toThrow(
    expect.objectContaining({ code: 'notFound' }),
  );
});

it('marks an edited place as pending', () => {
  updatePlace(store, PLACE_ID, { name: 'Renamed' });

  expect(getPlace()).toMatchObject({ name: 'Renamed', isPending: true });
});

it('keeps groupUpdatedAt on a rename', () => {
  updatePlace(store, PLACE_ID, { name: 'Renamed' });

  expect(getPlace().groupUpdatedAt).toBe(TEST_NOW);
});

it('advances groupUpdatedAt on a move', () => {
  updatePlace(store, PLACE_ID, { groupId: 'coffee' });

  expect(getPlace().groupUpdatedAt).toBeGreaterThan(TEST_NOW);
});

it('hides a deleted place', () => {
  deletePlace(store, PLACE_ID);

  expect(selectRankedPlaces(store.getState(), TEST_TODAY)).toEqual([]);
});

it('restores a deleted place with its visits', () => {
  deletePlace(store, PLACE_ID);

  restorePlace(store, PLACE_ID);

  expect(selectRankedPlaces(store.getState(), TEST_TODAY)).toMatchObject([{ daysSince: 3 }]);
});
