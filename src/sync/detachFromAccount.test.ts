import { setUpSharedGroup } from '../../test/support/setUpSharedGroup';
import { syncInOrder } from '../../test/support/SyncDevice';
import { recordVisit } from '../store/actions/visitActions';
import { detachFromAccount } from './detachFromAccount';
import { linkAccount } from './syncSetup';

const MEMBER_DATE = '2025-03-01';
const OWNER_DATE = '2025-03-02';

async function setUpDevices() {
  const { owner, member, place } = await setUpSharedGroup();
  recordVisit(member.store, place.id, MEMBER_DATE);
  recordVisit(owner.store, place.id, OWNER_DATE);
  await syncInOrder(owner, member, owner);

  return { owner, member };
}

it('keeps every visit in a group that the user owned', async () => {
  const { owner } = await setUpDevices();

  await detachFromAccount(owner.store);

  expect(owner.listPlaces()).toMatchObject([{ group: 'Lunch', dates: [OWNER_DATE, MEMBER_DATE] }]);
});

it('keeps only the user’s visits in a group of someone else', async () => {
  const { member } = await setUpDevices();

  await detachFromAccount(member.store);

  expect(member.listPlaces()).toMatchObject([{ group: 'Lunch', dates: [MEMBER_DATE] }]);
});

it('makes shared groups private', async () => {
  const { member } = await setUpDevices();

  await detachFromAccount(member.store);

  expect([...member.state.groups.values()]).toMatchObject([{ shared: false }, { shared: false }]);
});

it('leaves records that a new account accepts', async () => {
  const { member } = await setUpDevices();
  await detachFromAccount(member.store);
  await member.signIn('new-user');

  linkAccount(member.store, 'upload');
  await member.sync();

  expect(member.listPlaces()).toHaveLength(1);
  expect(member.pendingCount).toBe(0);
});

it('leaves the records of another account alone', async () => {
  const { member } = await setUpDevices();
  await member.signIn('other-user');
  const { state } = member;

  await detachFromAccount(member.store);

  expect(member.state).toBe(state);
});

it.each([1, 2, 3, 4, 5, 6])('loses nothing when killed after %i writes', async (writeCount) => {
  const { member } = await setUpDevices();

  await member.crashDuring(() => detachFromAccount(member.store), writeCount);

  expect(member.listPlaces().flatMap(({ dates }) => dates)).toContain(MEMBER_DATE);
});
