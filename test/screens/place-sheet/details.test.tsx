import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { FIX_LIFETIME_MS } from '../../../src/domain/locationFix';
import { FakeLocation } from '../../fakes/FakeLocation';
import { getPositionNorth } from '../../support/getPositionNorth';
import { pressButton, queryPin } from '../../support/interactions';
import { resumeApp } from '../../support/renderApp';
import { renderSheet } from './renderSheet';

describe('opening hours', () => {
  const hoursJson = '{"fri":["18:00","02:00"],"sat":["08:00","18:00"]}';

  it('says when they are unknown', async () => {
    await renderSheet();

    expect(screen.getByText('hours unknown')).toBeOnTheScreen();
  });

  it('follows the phone’s 12-hour setting', async () => {
    jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false }]);

    await renderSheet({ hoursJson });

    expect(screen.getByText('Open until 6:00 PM')).toBeOnTheScreen();
  });

  it('expands to the week', async () => {
    await renderSheet({ hoursJson });

    await pressButton(/^Open until 18:00/);

    expect(screen.getByText('18:00–02:00')).toBeOnTheScreen();
  });
});

describe('distance', () => {
  beforeEach(() =>
    renderSheet(getPositionNorth(240), {
      settings: { locateOnOpen: true },
      services: { location: new FakeLocation() },
    }),
  );

  it('is measured from the fix', () => {
    expect(screen.getByText('240 m')).toBeOnTheScreen();
  });

  it('can be refreshed once the fix has expired', async () => {
    await resumeApp(Date.now() + FIX_LIFETIME_MS);

    await pressButton('240 m · refresh location');

    expect(screen.getByText('240 m')).toBeOnTheScreen();
  });
});

describe('Delete place', () => {
  beforeEach(async () => {
    await renderSheet({ visitedDaysAgo: [5, 9] });
    await pressButton('Delete place');
  });

  it('warns that the visits are deleted too', () => {
    expect(screen.getByText('Its 2 visits will be deleted too.')).toBeOnTheScreen();
  });

  it('hides the sheet from screen readers while it asks', () => {
    expect(screen.queryByRole('button', { name: 'Visited today' })).toBeNull();
  });

  it('returns the sheet to screen readers on Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Visited today' })).toBeOnTheScreen();
  });

  it('keeps the place on Cancel', async () => {
    await pressButton('Cancel');

    expect(queryPin('Café Lune')).not.toBeNull();
  });

  it('removes the pin on confirmation', async () => {
    await pressButton('Delete');

    expect(queryPin('Café Lune')).toBeNull();
  });

  it('restores the place with its visits on Undo', async () => {
    await pressButton('Delete');

    await pressButton('Undo');

    expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#DBDB24' });
  });
});
