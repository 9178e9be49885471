import { loadStandaloneStore } from '../../../dev/loadStandaloneStore';
import { buildEntry, TEST_GROUP_ID, TEST_TODAY } from '../../../test/support/builders';
import { createTestStore } from '../../../test/support/createTestStore';
import { selectRankedPlaces } from '../rankedPlaces';
import { BACKUP_KEY_PREFIX, SHARD_KEY_PREFIX, STORAGE_KEYS } from './storageFormat';

const SHARD_KEY = `${SHARD_KEY_PREFIX}01`;
const TRUNCATED_VALUE = '{"version":1,"data":[{"pla';

async function loadWithValue(key: string, value: string) {
  const entries = [buildEntry({ id: 'place-01' }), buildEntry({ id: 'place-02' })];
  const { storage } = await createTestStore({
    entries,
    sync: { cursor: '2027-01-01T00:00:00.000Z' },
  });
  storage.values.set(key, value);

  return { storage, state: (await loadStandaloneStore(storage)).getState() };
}

it.each([TRUNCATED_VALUE, '', 'null', '{"version":1,"data":[{"place":{}}]}'])(
  'loads the other values when one is %p',
  async (value) => {
    const { state } = await loadWithValue(SHARD_KEY, value);

    expect([...state.entries.keys()]).toEqual(['place-02']);
  },
);

it('copies an unreadable value to a backup key', async () => {
  const { storage } = await loadWithValue(SHARD_KEY, TRUNCATED_VALUE);

  const backups = [...storage.values].filter(([key]) => key.startsWith(BACKUP_KEY_PREFIX));

  expect(backups).toEqual([[expect.stringContaining(SHARD_KEY), TRUNCATED_VALUE]]);
});

it('resets the stored sync cursor', async () => {
  const { storage } = await loadWithValue(SHARD_KEY, TRUNCATED_VALUE);

  const reloadedStore = await loadStandaloneStore(storage);

  expect(reloadedStore.getState().sync.cursor).toBeNull();
});

it('shows places whose group was lost in a recovery group', async () => {
  const { state } = await loadWithValue(STORAGE_KEYS.groups, TRUNCATED_VALUE);

  const group = { id: TEST_GROUP_ID, name: 'Recovered places' };

  expect(selectRankedPlaces(state, TEST_TODAY)).toMatchObject([{ group }, { group }]);
});
