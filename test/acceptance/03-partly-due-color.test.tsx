import { screen } from '@testing-library/react-native';

import { FakeLocation } from '../fakes/FakeLocation';
import { buildEntry, buildGroup, getDateDaysAgo } from '../support/builders';
import { recordVisitOn } from '../support/datePicker';
import { getPositionNorth } from '../support/getPositionNorth';
import {
  openPlaceSheet,
  openTab,
  pressButton,
  queryPin,
  selectOption,
} from '../support/interactions';
import { relaunchApp, renderApp } from '../support/renderApp';

it('colors a place yellow at half its interval and leaves it out of "Nearby and due"', async () => {
  const { services } = await renderApp({
    groups: [buildGroup({ intervalDays: 10 })],
    entries: [
      buildEntry({ name: 'Café Lune' }),
      buildEntry({ name: 'Horno Sur', ...getPositionNorth(300) }),
    ],
    services: { location: new FakeLocation() },
  });
  await openPlaceSheet('Café Lune');

  await recordVisitOn(getDateDaysAgo(5));
  await relaunchApp(services);
  await openTab('Lists');
  await selectOption('Nearby and due');
  await pressButton('Use my location');

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#DBDB24' });
  expect(screen.getByText('Horno Sur')).toBeOnTheScreen();
  expect(screen.queryByText('Café Lune')).toBeNull();
});
