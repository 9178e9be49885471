import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { openSettingsRow } from '../../support/accountInteractions';
import { pressButton } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderSignedInApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(async () => {
  await renderSignedInApp();
  await openSettingsRow('Account');
});

it('copies the user code', async () => {
  await pressButton('Copy');

  expect(await screen.findByText('User code copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('USERAAAA');
});

it('shares the user code as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('USER AAAA') });
});

it('says so when the share sheet cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
