import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../../support/interactions';
import { buildEntryAt, listNearbyRows, renderNearby } from './nearbySteps';

const EVENING_HOURS = '{"sat":["18:00","23:00"]}';
const DAYTIME_HOURS = '{"sat":["08:00","18:00"]}';

it('shows distances in the chosen unit', async () => {
  await renderNearby({ entries: [buildEntryAt(805)], settings: { unit: 'mi' } });

  await pressButton('Use my location');

  expect(listNearbyRows()).toEqual([['Café Lune', '0.5 mi']]);
});

it('narrows the list to the selected radius', async () => {
  await renderNearby({ entries: [buildEntryAt(240), buildEntryAt(700, { name: 'El Faro' })] });
  await pressButton('Use my location');

  await selectOption('500 m');

  expect(listNearbyRows()).toEqual([['Café Lune', '240 m']]);
});

it('shares its radius with Settings', async () => {
  await renderNearby();
  await pressButton('Use my location');

  await selectOption('2 km');
  await openTab('Settings');

  expect(screen.getByRole('button', { name: /^Nearby radius/ })).toHaveTextContent(/2 km/);
});

it('removes a place once it is visited', async () => {
  await renderNearby({ entries: [buildEntryAt(240), buildEntryAt(700, { name: 'El Faro' })] });
  await pressButton('Use my location');

  await pressButton('Visited today: Café Lune');

  expect(listNearbyRows()).toEqual([['El Faro', '700 m']]);
});

describe('Open now', () => {
  it('hides only the places known to be closed', async () => {
    const { user } = await renderNearby({
      entries: [
        buildEntryAt(100, { name: 'Evening', hoursJson: EVENING_HOURS }),
        buildEntryAt(200, { name: 'Daytime', hoursJson: DAYTIME_HOURS }),
        buildEntryAt(300, { name: 'Unknown' }),
      ],
    });
    await pressButton('Use my location');

    await user.press(screen.getByRole('checkbox', { name: 'Open now' }));

    expect(listNearbyRows().map(([name]) => name)).toEqual(['Daytime', 'Unknown']);
  });

  it('offers the closed places when it hides every place', async () => {
    const { user } = await renderNearby({
      entries: [buildEntryAt(240, { hoursJson: EVENING_HOURS })],
    });
    await pressButton('Use my location');
    await user.press(screen.getByRole('checkbox', { name: 'Open now' }));

    await pressButton('Show closed places');

    expect(listNearbyRows()).toEqual([['Café Lune', '240 m']]);
  });
});

describe('an empty radius', () => {
  it('offers the smallest radius that reaches a due place', async () => {
    await renderNearby({ entries: [buildEntryAt(3200)] });
    await pressButton('Use my location');

    await pressButton('Look within 5 km');

    expect(listNearbyRows()).toEqual([['Café Lune', '3.2 km']]);
  });

  it('only names a closest place that no radius reaches', async () => {
    await renderNearby({ entries: [buildEntryAt(42_000)] });

    await pressButton('Use my location');

    expect(screen.getByText('The closest due place is Café Lune, 42 km away.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Look within/ })).toBeNull();
  });

  it('says so when nothing is due anywhere', async () => {
    await renderNearby({ entries: [buildEntryAt(240, { visitedDaysAgo: [5] })] });

    await pressButton('Use my location');

    expect(screen.getByText('Nothing is due')).toBeOnTheScreen();
  });
});
