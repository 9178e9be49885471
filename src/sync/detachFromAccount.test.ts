import { MEMBER_DATE, OWNER_DATE, setUpVisitedPlace } from '../../test/support/setUpVisitedPlace';
import { detachFromAccount } from './detachFromAccount';
import { linkAccount } from './syncSetup';

it('keeps every visit in a group that the user owned', async () => {
  const { owner } = await setUpVisitedPlace();

  await detachFromAccount(owner.store);

  expect(owner.listPlaces()).toMatchObject([{ group: 'Lunch', dates: [OWNER_DATE, MEMBER_DATE] }]);
});

it('keeps only the user’s visits in a group of someone else', async () => {
  const { member } = await setUpVisitedPlace();

  await detachFromAccount(member.store);

  expect(member.listPlaces()).toMatchObject([{ group: 'Lunch', dates: [MEMBER_DATE] }]);
});

it('makes shared groups private', async () => {
  const { member } = await setUpVisitedPlace();

  await detachFromAccount(member.store);

  expect([...member.state.groups.values()]).toMatchObject([{ shared: false }, { shared: false }]);
});

it('leaves records that a new account accepts', async () => {
  const { member } = await setUpVisitedPlace();
  await detachFromAccount(member.store);
  await member.signIn('new-user');

  linkAccount(member.store, 'upload');
  await member.sync();

  expect(member.listPlaces()).toHaveLength(1);
  expect(member.pendingCount).toBe(0);
});

it('leaves the records of another account alone', async () => {
  const { member } = await setUpVisitedPlace();
  await member.signIn('other-user');
  const { state } = member;

  await detachFromAccount(member.store);

  expect(member.state).toBe(state);
});

it.each([1, 2, 3, 4, 5, 6])('loses nothing when killed after %i writes', async (writeCount) => {
  const { member } = await setUpVisitedPlace();

  await member.crashDuring(() => detachFromAccount(member.store), writeCount);

  expect(member.listPlaces().flatMap(({ dates }) => dates)).toContain(MEMBER_DATE);
});
