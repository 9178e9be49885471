import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';

import { TEST_GROUP_ID } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { createUsers, renderSharing, submitUserCode } from './sharingSteps';

it('warns that members see notes and visits before the first invitation is sent', async () => {
  const users = await createUsers();
  await renderSharing(users, 'owner');

  await submitUserCode('USERBBBB');

  expect(await screen.findByText(/its notes and all past and future visits/)).toBeOnTheScreen();
  expect(await users.guest.listInvitations()).toEqual([]);
});

it('reads a code typed in lower case with spaces and a dash', async () => {
  await renderSharing(await createUsers(), 'owner');

  await submitUserCode(' user-bbbb ');
  await pressButton('Send invitation');

  expect(await screen.findByRole('button', { name: 'Revoke USER BBBB' })).toBeOnTheScreen();
  expect(screen.getByLabelText('User code')).toHaveDisplayValue('');
});

it('shares the unedited default group of a new account', async () => {
  const users = await createUsers();
  await renderSharing(users, 'guest');

  await submitUserCode('USERAAAA');
  await pressButton('Send invitation');

  await screen.findByText('Invitation sent to USER AAAA');
  expect(await users.owner.listInvitations()).toMatchObject([{ groupName: 'My places' }]);
});

it.each([
  ['USER', /^A user code has 8 characters/],
  ['USERAAAA', 'That is your own code'],
])('explains why the code %s cannot be invited', async (text, expectedMessage) => {
  await renderSharing(await createUsers(), 'owner');

  await submitUserCode(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('explains that a user is already a member', async () => {
  const users = await createUsers();
  await users.owner.addMember(TEST_GROUP_ID, users.guest);
  await renderSharing(users, 'owner');

  await submitUserCode('USERBBBB');

  expect(await screen.findByText('That user is already a member')).toBeOnTheScreen();
});

it('explains that a user is already invited', async () => {
  const users = await createUsers();
  await users.owner.inviteUser(TEST_GROUP_ID, 'USERBBBB');
  await renderSharing(users, 'owner');

  await submitUserCode('USERBBBB');

  expect(await screen.findByText('That user is already invited')).toBeOnTheScreen();
});

it('keeps the code and sends no invitation when the group cannot sync', async () => {
  const users = await createUsers();
  await renderSharing(users, 'owner');
  users.api.failRoute('get', /^\/sync$/, 503, 'service_unavailable');

  await submitUserCode('USERBBBB');
  await pressButton('Send invitation');

  expect(await screen.findByText(/^This group could not be synced first/)).toBeOnTheScreen();
  expect(screen.getByLabelText('User code')).toHaveDisplayValue('USERBBBB');
  expect(await users.guest.listInvitations()).toEqual([]);
});

it('scrolls the code field above the keyboard', async () => {
  await renderSharing(await createUsers(), 'owner');
  const cardLayout = { nativeEvent: { layout: { y: 300, height: 284 } } };
  fireEvent(await screen.findByText('You · owner'), 'layout', cardLayout);

  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  fireEvent(screen.getByText('Your groups'), 'layout', {
    nativeEvent: { layout: { height: 400 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200 });
});
