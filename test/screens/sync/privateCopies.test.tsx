import { screen } from '@testing-library/react-native';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { EDIT_DEBOUNCE_MS, POLL_INTERVAL_MS } from '../../../src/sync/startSyncSchedule';
import { buildEntry, buildGroup, TEST_GROUP_ID } from '../../support/builders';
import { openPlaceSheet, pressButton } from '../../support/interactions';
import { advanceTime, resumeApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

async function openSharedPlace() {
  const api = new FakeApi();
  const owner = await ApiUser.signIn(api.createConnection(), 'user-b');
  const member = await ApiUser.signIn(api.createConnection(), 'user-a');
  await owner.pushRecords({ groups: [buildGroup()], entries: [buildEntry()] });
  await owner.addMember(TEST_GROUP_ID, member);

  await renderSignedInApp({ api, plan: 'active' });
  await openPlaceSheet('Café Lune');

  return { api, owner, member };
}

it('shows no read-only notice while the plan is active', async () => {
  await openSharedPlace();

  expect(screen.queryByText('This shared group is read-only')).toBeNull();
});

it('shows no read-only notice while the renewal is being checked', async () => {
  const { api, member } = await openSharedPlace();
  const { currentPeriodEnd } = api.database.usersByCode.get(member.userCode)!.subscription;
  api.availability = 'slow';

  await resumeApp(new Date(currentPeriodEnd!));

  expect(screen.queryByText('This shared group is read-only')).toBeNull();
});

it('makes a private copy of a read-only group', async () => {
  const { member } = await openSharedPlace();
  await member.setPlan('lapsed');
  await advanceTime(POLL_INTERVAL_MS);

  await pressButton('Make a private copy');

  expect(screen.getByText('Copied to your private group “Lunch (copy)”')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Pin: Café Lune', { includeHiddenElements: true })).toHaveLength(
    2,
  );
});

it('tells a removed member about the private copy', async () => {
  const { owner, member } = await openSharedPlace();
  await owner.removeMember(TEST_GROUP_ID, member.userCode);

  await pressButton('Visited today');
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(screen.getByText(/You keep a private copy of 1 place/)).toBeOnTheScreen();
});

it('names the group to a removed member who has nothing to keep', async () => {
  const { owner, member } = await openSharedPlace();
  await pressButton('Close');

  await owner.removeMember(TEST_GROUP_ID, member.userCode);
  await resumeApp();

  expect(await screen.findByText('You are no longer in “Lunch”.')).toBeOnTheScreen();
});
