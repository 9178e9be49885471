import * as fc from 'fast-check';

import { buildEntry, getDateDaysAgo, TEST_NOW, TEST_TODAY } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { recordVisit } from './actions/visitActions';
import { selectRankedPlaces } from './rankedPlaces';

/** Null `fields` remove the place from the state. */
const changeArbitrary = fc.record({
  id: fc.constantFrom(...'abcdefgh'),
  fields: fc.option(
    fc.record({
      visitedDaysAgo: fc.array(fc.nat(5), { maxLength: 1 }),
      deletedAt: fc.constantFrom(null, null, TEST_NOW),
    }),
  ),
});

function applyChanges(state, changes) {
  const entries = new Map(state.entries);

  for (const { id, fields } of changes) {
    if (fields) {
      entries.set(id, buildEntry({ id, ...fields }));
    } else {
      entries.delete(id);
    }
  }

  return { ...state, entries };
}

it('gives the same ranking after any changes as ranking from scratch', async () => {
  const { store } = await createTestStore({ entries: [] });

  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary)), (batches) => {
      let state = store.getState();

      for (const changes of batches) {
        state = applyChanges(state, changes);
        const uncachedState = { ...state, groups: new Map(state.groups) };

        expect(selectRankedPlaces(state, TEST_TODAY)).toEqual(
          selectRankedPlaces(uncachedState, TEST_TODAY),
        );
      }
    }),
    { seed: 1 },
  );
});

it('keeps the status object of a place that a visit did not change', async () => {
  const entries = [buildEntry(), buildEntry({ visitedDaysAgo: [5] })];
  const { store } = await createTestStore({ entries, getNow: () => TEST_NOW });
  const [topStatus, otherStatus] = selectRankedPlaces(store.getState(), TEST_TODAY);

  recordVisit(store, topStatus.place.id);

  expect(selectRankedPlaces(store.getState(), TEST_TODAY)[0]).toBe(otherStatus);
});

it('counts the days of unchanged places again on a new date', async () => {
  const { store } = await createTestStore({ entries: [buildEntry({ visitedDaysAgo: [5] })] });
  selectRankedPlaces(store.getState(), getDateDaysAgo(1));

  expect(selectRankedPlaces(store.getState(), TEST_TODAY)).toMatchObject([{ daysSince: 5 }]);
});
