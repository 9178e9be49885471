import { ApiUser } from '../../dev/ApiUser';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { SyncDevice, syncInOrder } from '../../test/support/SyncDevice';
import { MILLISECONDS_PER_DAY } from '../domain/calendarDate';
import { deleteGroup } from '../store/actions/groupActions';
import { updatePlace } from '../store/actions/placeActions';
import { endSession } from '../store/actions/sessionActions';
import { recordVisit } from '../store/actions/visitActions';

const YEAR_MS = 365 * MILLISECONDS_PER_DAY;

async function setUpPhone() {
  const api = new FakeApi();
  const installDevice = () => SyncDevice.installSynced(api.createConnection(), 'user-a');
  const phone = await installDevice();
  api.requestLog.length = 0;

  return { api, phone, installDevice };
}

describe('a sync', () => {
  it('restores every record on a new phone', async () => {
    const { phone, installDevice } = await setUpPhone();
    const place = phone.addPlace('Café Lune', { note: 'Ask for the terrace 🌞' });
    recordVisit(phone.store, place.id, '2025-03-01');
    await phone.sync();

    const newPhone = await installDevice();

    expect(newPhone.state.groups).toEqual(phone.state.groups);
    expect(newPhone.state.entries).toEqual(phone.state.entries);
  });

  it('keeps an edit pending when the response is lost', async () => {
    const { phone } = await setUpPhone();
    phone.addPlace('Café Lune');

    const hasSucceeded = await phone.syncWithLostResponse();

    expect(hasSucceeded).toBe(false);
    expect(phone.pendingCount).toBe(1);
  });

  it('clears the pending flag on the retry after a lost response', async () => {
    const { phone } = await setUpPhone();
    phone.addPlace('Café Lune');
    await phone.syncWithLostResponse();

    await phone.sync();

    expect(phone.pendingCount).toBe(0);
  });

  it('sends an edit that was made while its record was being pushed', async () => {
    const { api, phone } = await setUpPhone();
    const { id } = phone.addPlace('Café Lune');

    await phone.syncWithInterruption(() => updatePlace(phone.store, id, { name: 'Café Soleil' }));

    expect(api.database.places.get(id).name).toBe('Café Soleil');
  });

  it('keeps the same record maps when nothing has changed', async () => {
    const { phone } = await setUpPhone();
    const { groups, entries } = phone.state;

    await phone.sync();

    expect(phone.state.groups).toBe(groups);
    expect(phone.state.entries).toBe(entries);
  });

  it('creates one group when two devices have deleted each other’s last group', async () => {
    const { phone, installDevice } = await setUpPhone();
    const [defaultGroupId] = phone.state.groups.keys();
    const lunch = phone.addGroup('Lunch');
    await phone.sync();
    const tablet = await installDevice();
    deleteGroup(phone.store, defaultGroupId, null);
    deleteGroup(tablet.store, lunch.id, null);

    await syncInOrder(phone, tablet, phone);

    expect(phone.listGroupNames()).toEqual(['My places']);
    expect(tablet.state.groups).toEqual(phone.state.groups);
  });
});

describe('syncNow', () => {
  it('serves all calls made during a run with one more run', async () => {
    const { api, phone } = await setUpPhone();
    let laterRuns;

    await phone.syncWithInterruption(() => {
      laterRuns = Promise.all([phone.engine.syncNow(), phone.engine.syncNow()]);
    });

    expect(await laterRuns).toEqual([true, true]);
    expect(api.requestLog).toHaveLength(2);
  });

  it.each([
    ['after a sign-out', (phone) => endSession(phone.store)],
    ['after the plan’s period has ended', (phone) => (phone.clockOffsetMs = YEAR_MS)],
  ])('sends nothing %s', async (_, endAccess) => {
    const { api, phone } = await setUpPhone();
    endAccess(phone);

    expect(await phone.engine.syncNow()).toBe(false);
    expect(api.requestLog).toEqual([]);
  });

  it('discards a response that arrives after a sign-out', async () => {
    const { phone, installDevice } = await setUpPhone();
    const tablet = await installDevice();
    tablet.addPlace('Café Lune');
    await tablet.sync();

    await phone.syncWithInterruption(() => endSession(phone.store));

    expect(phone.listPlaces()).toEqual([]);
  });

  it('sends no further request once another account signs in during a run', async () => {
    const { api, phone } = await setUpPhone();
    phone.addPlace('Café Lune');

    await phone.syncWithInterruption(() => phone.signIn('user-b'));

    expect(api.requestLog.filter((request) => request.includes('/sync'))).toEqual(['POST /sync']);
  });

  it('keeps pending edits when the session has expired', async () => {
    const { api, phone } = await setUpPhone();
    phone.addPlace('Café Lune');
    api.expireSessions();

    await phone.engine.syncNow();

    expect(phone.state.session.status).toBe('expired');
    expect(phone.pendingCount).toBe(1);
  });

  it('reports a 402 to its error listener', async () => {
    const { api, phone } = await setUpPhone();

    await ApiUser.signIn(api.createConnection(), 'user-a', 'lapsed');

    await expect(phone.sync()).rejects.toMatchObject({ kind: 'planRequired' });
  });
});
