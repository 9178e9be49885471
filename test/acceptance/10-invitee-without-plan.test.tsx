import { screen } from '@testing-library/react-native';

import { ApiUser } from '../../dev/ApiUser';
import { openSharing, submitUserCode } from '../screens/sharing/sharingSteps';
import { buildEntry } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderSignedInApp } from '../support/renderSignedInApp';

it('refuses an invitation to a user without the monthly plan', async () => {
  const { api } = await renderSignedInApp({ plan: 'active', entries: [buildEntry()] });
  const invitee = await ApiUser.signIn(api.createConnection(), 'invitee', null);
  await openSharing();

  await submitUserCode(invitee.userCode);
  await pressButton('Send invitation');

  expect(await screen.findByText('That user needs the monthly plan')).toBeOnTheScreen();
  expect(await invitee.listInvitations()).toEqual([]);
});
