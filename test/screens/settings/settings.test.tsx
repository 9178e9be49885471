import { screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { openTab, pressButton, selectOption } from '../../support/interactions';
import { createTestServices } from '../../support/createTestServices';
import { launchApp, relaunchApp, renderApp } from '../../support/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '2.3.4' } },
}));

function getLocateSwitch() {
  return screen.getByRole('switch', { name: 'Go to my location when the app opens' });
}

it('has location at launch off by default', async () => {
  await renderApp();

  await openTab('Settings');

  expect(getLocateSwitch()).not.toBeChecked();
});

it('reads the location at the next launch once the switch is on', async () => {
  const { services } = await renderApp();
  await openTab('Settings');

  await userEvent.press(getLocateSwitch());
  await relaunchApp(services);

  expect(services.location.requestFix).toHaveBeenCalledTimes(1);
});

it.each([
  ['UY', 'km'],
  ['US', 'mi'],
])('starts in region %s with the unit %s', async (regionCode, unit) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
  await launchApp(createTestServices());

  await openTab('Settings');

  expect(screen.getByRole('radio', { name: unit })).toBeChecked();
});

it('shows a round radius after a change to miles', async () => {
  await renderApp({ settings: { nearbyRadiusM: 5000 } });
  await openTab('Settings');

  await selectOption('mi');

  expect(screen.getByText('3 mi')).toBeOnTheScreen();
});

it('still offers the default radius in miles after another is picked', async () => {
  await renderApp({ settings: { unit: 'mi' } });
  await openTab('Settings');
  await pressButton(/^Nearby radius/);
  await selectOption('3 mi');

  await pressButton(/^Nearby radius/);

  expect(await screen.findByRole('radio', { name: '0.6 mi' })).toBeOnTheScreen();
});

it('keeps the picked radius', async () => {
  const { services } = await renderApp();
  await openTab('Settings');

  await pressButton(/^Nearby radius/);
  await selectOption('5 km');
  await relaunchApp(services);
  await openTab('Settings');

  expect(screen.getByText('5 km')).toBeOnTheScreen();
});

it('shows the app’s version', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByText('Verdue 2.3.4')).toBeOnTheScreen();
});

it('opens the Privacy screen', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('Privacy');

  expect(screen.getByRole('heading', { name: 'What leaves this phone' })).toBeOnTheScreen();
});
