import { ApiUser } from '../../dev/ApiUser';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { getPositionNorth } from '../../test/support/getPositionNorth';
import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { SyncDevice, syncInOrder } from '../../test/support/SyncDevice';
import { recordVisit } from '../store/actions/visitActions';
import { linkAccount } from './syncSetup';

async function setUpDevices() {
  const connection = new FakeApi().createConnection();
  const tablet = await SyncDevice.installSynced(connection, 'user-a');
  const phone = await SyncDevice.install(connection);

  async function mergePhone() {
    await phone.signIn('user-a');
    linkAccount(phone.store, 'merge');
    await syncInOrder(tablet, phone, tablet);
  }

  return { connection, tablet, phone, mergePhone };
}

it('joins private groups of the same name', async () => {
  const { tablet, phone, mergePhone } = await setUpDevices();
  tablet.addGroup('Cafés');
  phone.addPlace('Café Lune', { groupId: phone.addGroup('cafes').id });

  await mergePhone();

  expect(tablet.listGroupNames()).toEqual(['Cafés', 'My places']);
  expect(tablet.listPlaces()).toMatchObject([{ group: 'Cafés' }]);
});

it('keeps the visits of both joined places', async () => {
  const { tablet, phone, mergePhone } = await setUpDevices();
  recordVisit(tablet.store, tablet.addPlace('Café Lune').id, '2025-03-01');
  recordVisit(phone.store, phone.addPlace('Café Lune', getPositionNorth(20)).id, '2025-03-02');

  await mergePhone();

  expect(tablet.listPlaces()).toMatchObject([{ dates: ['2025-03-02', '2025-03-01'] }]);
});

it('joins places with the same providerId', async () => {
  const { tablet, phone, mergePhone } = await setUpDevices();
  tablet.addPlace('Café Lune', { providerId: 'p_18' });
  phone.addPlace('The moon café', { providerId: 'p_18' });

  await mergePhone();

  expect(tablet.listPlaces()).toMatchObject([{ name: 'Café Lune' }]);
});

it('keeps places of the same name apart beyond 25 m', async () => {
  const { tablet, phone, mergePhone } = await setUpDevices();
  tablet.addPlace('Café Lune');
  phone.addPlace('Café Lune', getPositionNorth(30));

  await mergePhone();

  expect(tablet.listPlaces()).toHaveLength(2);
});

it('keeps the notes of both joined places', async () => {
  const { tablet, phone, mergePhone } = await setUpDevices();
  const { id } = tablet.addPlace('Café Lune', { note: 'Cash only' });
  phone.addPlace('Café Lune', { note: 'Try the flan' });

  await mergePhone();

  expect(tablet.state.entries.get(id).place.note).toBe('Cash only\n\nTry the flan');
});

it('keeps both places when their notes do not fit in one', async () => {
  const { tablet, phone, mergePhone } = await setUpDevices();
  tablet.addPlace('Café Lune', { note: 'a'.repeat(1500) });
  phone.addPlace('Café Lune', { note: 'b'.repeat(1500) });

  await mergePhone();

  expect(tablet.listPlaces()).toHaveLength(2);
});

it('adds nothing to a shared group or place of the same name', async () => {
  const connection = new FakeApi().createConnection();
  const { owner, memberSubject } = await setUpSharedGroup(connection);
  const phone = await SyncDevice.install(connection);
  const place = phone.addPlace('Café Lune', { groupId: phone.addGroup('Lunch').id });
  recordVisit(phone.store, place.id, '2025-03-01');
  await phone.signIn(memberSubject);

  linkAccount(phone.store, 'merge');
  await syncInOrder(phone, owner);

  expect(owner.listPlaces()).toEqual([{ name: 'Café Lune', group: 'Lunch', dates: [] }]);
});

it('adds nothing to a group with a pending invitation', async () => {
  const { connection, tablet, phone, mergePhone } = await setUpDevices();
  const owner = await ApiUser.signIn(connection, 'user-a');
  const invitee = await ApiUser.signIn(connection, 'user-b');
  const group = tablet.addGroup('Lunch');
  await tablet.sync();
  const invitation = await owner.inviteUser(group.id, invitee.userCode);
  phone.addPlace('Café Lune', { groupId: phone.addGroup('Lunch').id });

  await mergePhone();
  await invitee.acceptInvitation(invitation.id);

  expect((await invitee.pullRecords()).places).toEqual([]);
});
