import { screen } from '@testing-library/react-native';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { POLL_INTERVAL_MS } from '../../../src/sync/startSyncSchedule';
import { buildEntry, buildGroup, TEST_GROUP_ID } from '../../support/builders';
import { buildViewerSeed, OTHER_USER_CODE, VIEWER_CODE } from '../../support/buildViewerSeed';
import { pressButton, selectOption } from '../../support/interactions';
import { fillField } from '../../support/mapSteps';
import { advanceTime, renderApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';
import { openGroup, openGroups, queryGroupCard } from './groupSteps';

function renderSharedLunch({ ownerCode = VIEWER_CODE, plan = 'active' } = {}) {
  return renderApp({
    ...buildViewerSeed(plan),
    groups: [
      buildGroup({ shared: true, ownerCode }),
      buildGroup({ id: 'coffee', name: 'Coffee' }),
      buildGroup({ id: 'tea', name: 'Tea' }),
    ],
    entries: [buildEntry(), buildEntry({ groupId: 'coffee' })],
  });
}

it('marks only a shared group', async () => {
  await renderSharedLunch();

  await openGroups();

  expect(queryGroupCard('Lunch')).toHaveTextContent(/Shared/);
  expect(queryGroupCard('Coffee')).not.toHaveTextContent(/Shared/);
});

it('names the owner to a member, in place of the form', async () => {
  await renderSharedLunch({ ownerCode: OTHER_USER_CODE });

  await openGroup('Lunch');

  expect(screen.getByText(/^B3TR 8WNH sets its name/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Group name')).toBeNull();
});

it('offers a private copy in place of the form once the plan has lapsed', async () => {
  await renderSharedLunch({ plan: 'lapsed' });

  await openGroup('Lunch');

  expect(screen.getByRole('button', { name: 'Make a private copy' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Group name')).toBeNull();
});

it('opens Sharing from the form', async () => {
  await renderSharedLunch();
  await openGroup('Coffee');

  await pressButton('Sharing');

  expect(await screen.findByRole('heading', { name: 'Sharing' })).toBeOnTheScreen();
});

it('saves an edit before it opens Sharing', async () => {
  await renderSharedLunch();
  await openGroup('Coffee');

  await fillField('Group name', 'Espresso');
  await pressButton('Save and share');
  await pressButton('Back');

  expect(queryGroupCard('Espresso')).toBeOnTheScreen();
});

it('says what members lose before a shared group is deleted', async () => {
  await renderSharedLunch();
  await openGroup('Lunch');

  await pressButton('Delete group');

  expect(await screen.findByText('Its members lose this group too')).toBeOnTheScreen();
});

it('preselects a private group as the target of a move', async () => {
  await renderSharedLunch();
  await openGroup('Coffee');

  await pressButton('Delete group');

  expect(await screen.findByRole('radio', { name: 'Tea' })).toBeChecked();
});

it('says what members will see before places move into a shared group', async () => {
  await renderSharedLunch();
  await openGroup('Coffee');

  await pressButton('Delete group');
  await selectOption('Lunch, shared');

  expect(screen.getByText(/members will see .* notes and visits/)).toBeOnTheScreen();
});

it('says that an open group is gone once the member is removed from it', async () => {
  const api = new FakeApi();
  const owner = await ApiUser.signIn(api.createConnection(), 'user-b');
  const member = await ApiUser.signIn(api.createConnection(), 'user-a');
  await owner.pushRecords({ groups: [buildGroup()] });
  await owner.addMember(TEST_GROUP_ID, member);
  await renderSignedInApp({ api, plan: 'active' });
  await openGroup('Lunch');

  await owner.removeMember(TEST_GROUP_ID, member.userCode);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('heading', { name: 'This group is gone' })).toBeOnTheScreen();
});
