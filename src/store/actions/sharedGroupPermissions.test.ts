import {
  buildEntry,
  buildGroup,
  buildPlace,
  buildPlaceInput,
  buildVisit,
  TEST_GROUP_ID,
  TEST_NOW,
} from '../../../test/support/builders';
import { createTestStore } from '../../../test/support/createTestStore';
import { createPlaceEntry } from '../../domain/placeEntry';
import { addPlace, deletePlace, updatePlace } from './placeActions';
import { deleteVisits, recordVisit } from './visitActions';

const OWNER_CODE = 'AAAA2222';
const AUTHOR_CODE = 'BBBB3333';
const MEMBER_CODE = 'CCCC4444';

const CONTRIBUTIONS = [
  ['adding a place', (store) => addPlace(store, buildPlaceInput({ groupId: 'shared' }))],
  ['renaming a place', (store) => updatePlace(store, 'shared-place', { name: 'Renamed' })],
  ['moving a place in', (store) => updatePlace(store, 'private-place', { groupId: 'shared' })],
  ['recording a visit', (store) => recordVisit(store, 'shared-place')],
];

const REMOVALS = [
  ['deleting a place', (store) => deletePlace(store, 'shared-place')],
  ['moving a place out', (store) => updatePlace(store, 'shared-place', { groupId: TEST_GROUP_ID })],
  ['deleting a visit', (store) => deleteVisits(store, 'shared-place', ['shared-visit'])],
];

async function createMemberStore(userCode: string, currentPeriodEnd = TEST_NOW + 1) {
  const place = buildPlace({ id: 'shared-place', groupId: 'shared', createdBy: AUTHOR_CODE });
  const visit = buildVisit({ id: 'shared-visit', date: '2027-01-01', createdBy: AUTHOR_CODE });

  const { store } = await createTestStore({
    groups: [buildGroup(), buildGroup({ id: 'shared', shared: true, ownerCode: OWNER_CODE })],
    entries: [createPlaceEntry(place, [visit]), buildEntry({ id: 'private-place' })],
    session: { subscription: { status: 'canceled', currentPeriodEnd } },
    sync: { dataOwner: { userId: 'user', userCode } },
    getNow: () => TEST_NOW,
  });

  return store;
}

it.each(CONTRIBUTIONS)('allows any member %s', async (_name, runAction) => {
  const store = await createMemberStore(MEMBER_CODE);

  expect(() => runAction(store)).not.toThrow();
});

describe.each([
  ['owner', OWNER_CODE],
  ['author', AUTHOR_CODE],
])('for the %s', (_role, userCode) => {
  it.each(REMOVALS)('allows %s', async (_name, runAction) => {
    const store = await createMemberStore(userCode);

    expect(() => runAction(store)).not.toThrow();
  });
});

it.each(REMOVALS)('refuses another member %s', async (_name, runAction) => {
  const store = await createMemberStore(MEMBER_CODE);

  expect(() => runAction(store)).toThrow(expect.objectContaining({ code: 'authorOnly' }));
});

describe('with a lapsed plan', () => {
  it.each([...CONTRIBUTIONS, ...REMOVALS])('refuses %s', async (_name, runAction) => {
    const store = await createMemberStore(OWNER_CODE, TEST_NOW - 1);

    expect(() => runAction(store)).toThrow(expect.objectContaining({ code: 'readOnly' }));
  });

  it('records a visit to a private place', async () => {
    const store = await createMemberStore(OWNER_CODE, TEST_NOW - 1);

    expect(recordVisit(store, 'private-place').outcome).toBe('recorded');
  });
});
