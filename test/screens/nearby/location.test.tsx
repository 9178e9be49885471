import { screen } from '@testing-library/react-native';

import { FIX_LIFETIME_MS } from '../../../src/domain/locationFix';
import { lightTheme } from '../../../src/styles/themes';
import { FakeLocation } from '../../fakes/FakeLocation';
import { pressButton } from '../../support/interactions';
import { resumeApp } from '../../support/renderApp';
import { listNearbyRows, renderNearby } from './nearbySteps';

it('prompts for the location without reading it', async () => {
  const { location } = await renderNearby();

  expect(screen.getByText(/^Tap the location button/)).toBeOnTheScreen();
  expect(location.requestFix).not.toHaveBeenCalled();
});

it('shows progress while it locates', async () => {
  const { location } = await renderNearby();
  location.requestFix.mockReturnValue(new Promise(() => undefined));

  await pressButton('Use my location');

  expect(screen.getByText('Finding you…')).toBeOnTheScreen();
});

it.each([
  ['denied', 'Location off — enable in settings'],
  ['servicesOff', 'Location services are off on this phone'],
  ['timeout', 'Finding you took too long. Try again outdoors.'],
  ['unavailable', 'Your location is not available right now'],
])('explains the outcome %s', async (outcome, expectedMessage) => {
  await renderNearby({ location: new FakeLocation(outcome) });

  await pressButton('Use my location');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each(['denied', 'servicesOff'])('opens the system settings for %s', async (outcome) => {
  const { location } = await renderNearby({ location: new FakeLocation(outcome) });
  await pressButton('Use my location');

  await pressButton('Open settings');

  expect(location.openSettings).toHaveBeenCalledWith(outcome);
});

it('says what to do when the system settings cannot be opened', async () => {
  const { location } = await renderNearby({ location: new FakeLocation('denied') });
  location.openSettings.mockRejectedValue(new Error('No activity found'));
  await pressButton('Use my location');

  await pressButton('Open settings');

  expect(screen.getByText(/^Open your phone’s settings/)).toBeOnTheScreen();
});

it('lists places on a retry after permission is granted', async () => {
  const { location } = await renderNearby({ location: new FakeLocation('denied') });
  await pressButton('Use my location');
  location.outcome = 'located';

  await pressButton('Try again');

  expect(listNearbyRows()).toEqual([['Café Lune', '240 m']]);
});

it('says when the fix is approximate', async () => {
  const { location } = await renderNearby();
  location.position.isApproximate = true;

  await pressButton('Use my location');

  expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
});

describe('an expired fix', () => {
  beforeEach(async () => {
    await renderNearby();
    await pressButton('Use my location');
    await resumeApp(Date.now() + FIX_LIFETIME_MS);
  });

  it('greys the distances', () => {
    expect(screen.getByText('240 m')).toHaveStyle({ color: lightTheme.colors.textMuted });
  });

  it('is replaced by "refresh location"', async () => {
    await pressButton(/refresh location/);

    expect(screen.getByText('240 m')).toHaveStyle({ color: lightTheme.colors.text });
  });
});
