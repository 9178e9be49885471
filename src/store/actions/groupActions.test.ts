import { ZodError } from 'zod';

import { buildEntry, buildGroup, TEST_NOW } from '../../../test/support/builders';
import {
  buildViewerSeed,
  OTHER_USER_CODE,
  VIEWER_CODE,
} from '../../../test/support/buildViewerSeed';
import { createTestStore, type StoreSeed } from '../../../test/support/createTestStore';
import { GROUP_COLORS } from '../../domain/inputs';
import { addGroup, deleteGroup, updateGroup } from './groupActions';

const NOW = TEST_NOW + 1000;
const INPUT = { name: 'Bakeries', intervalDays: 14, color: GROUP_COLORS.pink };

const lunch = buildGroup({ isPending: false });
const coffee = buildGroup({ id: 'coffee', name: 'Coffee' });

async function createStore(seed: StoreSeed = {}) {
  return (await createTestStore({ groups: [lunch, coffee], getNow: () => NOW, ...seed })).store;
}

describe('addGroup', () => {
  it('stores a private, pending group', async () => {
    const store = await createStore();

    const { id } = addGroup(store, INPUT);

    expect(store.getState().groups.get(id)).toMatchObject({
      ...INPUT,
      shared: false,
      isPending: true,
    });
  });

  it.each([{ name: '🥐'.repeat(40) }, { intervalDays: 1 }, { intervalDays: 365 }])(
    'accepts %j',
    async (fields) => {
      const store = await createStore();

      expect(addGroup(store, { ...INPUT, ...fields })).toMatchObject(fields);
    },
  );

  it.each([
    { name: '  ' },
    { name: 'a'.repeat(41) },
    { intervalDays: 0 },
    { intervalDays: 366 },
    { intervalDays: 1.5 },
    { color: 'red' },
  ])('refuses %j', async (fields) => {
    const store = await createStore();

    expect(() => addGroup(store, { ...INPUT, ...fields })).toThrow(ZodError);
  });
});

describe('updateGroup', () => {
  it('changes the given fields and marks the group pending', async () => {
    const store = await createStore();

    updateGroup(store, lunch.id, { intervalDays: 3 });

    expect(store.getState().groups.get(lunch.id)).toEqual({
      ...lunch,
      intervalDays: 3,
      updatedAt: NOW,
      isPending: true,
    });
  });
});

describe('deleteGroup', () => {
  it('leaves a pending tombstone', async () => {
    const store = await createStore();

    deleteGroup(store, lunch.id, null);

    expect(store.getState().groups.get(lunch.id)).toMatchObject({
      deletedAt: NOW,
      isPending: true,
    });
  });

  it('moves a place with its visits to the target group', async () => {
    const entry = buildEntry({ visitedDaysAgo: [3], isPending: false });
    const store = await createStore({ entries: [entry] });

    deleteGroup(store, lunch.id, coffee.id);

    expect(store.getState().entries.get(entry.place.id)).toMatchObject({
      place: { groupId: coffee.id, groupUpdatedAt: NOW, isPending: true },
      visitRows: entry.visitRows,
    });
  });

  it('does not move a deleted place', async () => {
    const entry = buildEntry({ deletedAt: TEST_NOW });
    const store = await createStore({ entries: [entry] });

    deleteGroup(store, lunch.id, coffee.id);

    expect(store.getState().entries.get(entry.place.id)).toBe(entry);
  });

  it.each([null, lunch.id, 'unknown'])(
    'changes nothing when the target is %s',
    async (targetId) => {
      const store = await createStore({ entries: [buildEntry()] });
      const initialState = store.getState();

      expect(() => deleteGroup(store, lunch.id, targetId)).toThrow(String(targetId));
      expect(store.getState()).toBe(initialState);
    },
  );

  it.each([
    ['the only group', [lunch]],
    ['the only writable group', [lunch, { ...coffee, shared: true }]],
  ])('refuses %s', async (_, groups) => {
    const store = await createStore({ ...buildViewerSeed('lapsed'), groups });

    expect(() => deleteGroup(store, lunch.id, null)).toThrow(
      expect.objectContaining({ code: 'lastGroup' }),
    );
  });
});

describe.each([
  ['updateGroup', (store) => updateGroup(store, lunch.id, { name: 'Brunch' })],
  ['deleteGroup', (store) => deleteGroup(store, lunch.id, null)],
])('%s on a shared group', (_, runAction) => {
  function createSharedStore(ownerCode: string, plan: 'active' | 'lapsed') {
    return createStore({
      ...buildViewerSeed(plan),
      groups: [{ ...lunch, shared: true, ownerCode }, coffee],
    });
  }

  it('succeeds for the owner', async () => {
    const store = await createSharedStore(VIEWER_CODE, 'active');

    runAction(store);

    expect(store.getState().groups.get(lunch.id).updatedAt).toBe(NOW);
  });

  it('refuses a member', async () => {
    const store = await createSharedStore(OTHER_USER_CODE, 'active');

    expect(() => runAction(store)).toThrow(expect.objectContaining({ code: 'ownerOnly' }));
  });

  it('refuses an owner whose plan has lapsed', async () => {
    const store = await createSharedStore(VIEWER_CODE, 'lapsed');

    expect(() => runAction(store)).toThrow(expect.objectContaining({ code: 'readOnly' }));
  });
});
