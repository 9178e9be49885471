import { GROUP_NAMES } from '../../dev/createStandaloneEngine';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { SyncDevice } from '../../test/support/SyncDevice';
import { deletePlace } from '../store/actions/placeActions';
import { recordVisit } from '../store/actions/visitActions';
import { STORAGE_KEYS } from '../store/persistence/storageFormat';
import { linkAccount, linkAccountWithoutRecords, selectSetupChoice } from './syncSetup';

const DATE = '2025-03-01';

let api: FakeApi;
let phone: SyncDevice;

const installSynced = (subject) => SyncDevice.installSynced(api.createConnection(), subject);
const getChoice = () => selectSetupChoice(phone.state, Date.now());

beforeEach(async () => {
  api = new FakeApi();
  phone = await SyncDevice.install(api.createConnection());
});

describe('the first sign-in', () => {
  it('asks nothing on a fresh install', async () => {
    await phone.signIn('user-a');

    expect(getChoice()).toBeNull();
  });

  it('asks before it sends local data', async () => {
    phone.addPlace('Café Lune');

    await phone.signIn('user-a');
    await phone.engine.syncNow();

    expect(getChoice()).toBe('uploadOrMerge');
    expect(api.database.places.size).toBe(0);
  });

  it('does not ask again after a restart', async () => {
    phone.addPlace('Café Lune');
    await phone.signIn('user-a');

    linkAccount(phone.store, 'merge');
    await phone.restart();

    expect(getChoice()).toBeNull();
  });

  it('uploads the phone’s groups beside those of the same name', async () => {
    await installSynced('user-a');
    phone.addPlace('Café Lune');
    await phone.signIn('user-a');

    linkAccount(phone.store, 'upload');
    await phone.sync();

    expect(phone.listGroupNames()).toEqual(['My places', 'My places']);
  });

  it('drops the empty default group when the account has groups', async () => {
    const tablet = await installSynced('user-a');

    await phone.signIn('user-a');
    await phone.sync();

    expect(phone.state.groups).toEqual(tablet.state.groups);
  });

  it('does not upload a place that was deleted earlier', async () => {
    deletePlace(phone.store, phone.addPlace('Café Lune').id);

    await phone.signIn('user-a');
    await phone.sync();

    expect(api.database.places.size).toBe(0);
  });
});

describe('a sign-in with a different account', () => {
  beforeEach(async () => {
    phone = await installSynced('user-a');
    const place = phone.addPlace('Café Lune');
    await phone.sync();
    recordVisit(phone.store, place.id, DATE);
    await phone.signIn('user-b');
  });

  it('asks before it syncs', async () => {
    expect(getChoice()).toBe('differentAccount');
    expect(await phone.engine.syncNow()).toBe(false);
  });

  it('is recognized when the stored sync state was unreadable', async () => {
    await phone.store.flushWrites();
    phone.storage.values.set(STORAGE_KEYS.sync, '{"vers');

    await phone.restart();

    expect(getChoice()).toBe('differentAccount');
  });

  it('keeps the unsynced edits for a return to the first account', async () => {
    await phone.signIn('user-a');
    await phone.sync();

    expect((await installSynced('user-a')).listPlaces()).toMatchObject([{ dates: [DATE] }]);
  });

  it('copies the records to the new account without changing the first', async () => {
    linkAccount(phone.store, 'merge');
    await phone.sync();

    expect((await installSynced('user-a')).listPlaces()).toMatchObject([{ dates: [] }]);
    expect((await installSynced('user-b')).listPlaces()).toMatchObject([{ dates: [DATE] }]);
  });

  it('shows only the new account’s records after the others are removed', async () => {
    const tablet = await installSynced('user-b');
    tablet.addPlace('Horno Sur');
    await tablet.sync();

    await linkAccountWithoutRecords(phone.store, GROUP_NAMES);
    await phone.sync();

    expect(phone.listPlaces()).toMatchObject([{ name: 'Horno Sur' }]);
  });
});
