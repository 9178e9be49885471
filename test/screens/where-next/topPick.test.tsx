import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useDoubleTapGuard';
import { buildEntry } from '../../support/builders';
import { pressButton, queryPin } from '../../support/interactions';
import { advanceTime } from '../../support/renderApp';
import { getTopPick, renderList } from './renderList';

const entries = [
  buildEntry({ name: 'Noodle Yard', visitedDaysAgo: [21] }),
  buildEntry({ name: 'Café & (Lune)', createdAt: new Date(2026, 11, 17).getTime() }),
];

it('says why a never-visited place is the top pick', async () => {
  await renderList({ entries });

  expect(getTopPick()).toHaveTextContent(/Café & \(Lune\)Never visited, saved 23 days ago/);
});

it('shows the next place in order after "Another"', async () => {
  await renderList({ entries });

  await pressButton('Another');

  expect(getTopPick()).toHaveTextContent(/Pick 2 of 2Noodle Yard11 days overdue/);
});

it('announces the next place to screen readers', async () => {
  await renderList({ entries });

  await pressButton('Another');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Pick 2 of 2: Noodle Yard',
  );
});

it('returns to the first place after the last', async () => {
  await renderList({ entries });

  await pressButton('Another');
  await pressButton('Another');

  expect(getTopPick()).toHaveTextContent(/Top pick todayCafé/);
});

it('picks the next place after a visit', async () => {
  await renderList({ entries });

  await pressButton('Visited today');

  expect(getTopPick()).toHaveTextContent(/Top pick todayNoodle Yard/);
});

it('does not record the next pick on a double tap', async () => {
  const { user } = await renderList({ entries });

  await user.press(screen.getByLabelText('Visited today'));
  await user.press(screen.getByLabelText('Visited today'));

  expect(queryPin('Noodle Yard')).toHaveStyle({ backgroundColor: '#158415' });
});

it('restores the never-visited pick on Undo', async () => {
  await renderList({ entries });
  await pressButton('Visited today');

  await pressButton('Undo');

  expect(getTopPick()).toHaveTextContent(/Never visited/);
});

it('does not record the row beneath the toast on a double tap on Undo', async () => {
  const { user } = await renderList({ entries });
  await pressButton('Visited today');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  await user.press(screen.getByText('Undo'));
  await user.press(screen.getByLabelText('Visited today: Noodle Yard'));

  expect(queryPin('Noodle Yard')).toHaveStyle({ backgroundColor: '#158415' });
});

it('opens the pick in the maps app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderList({ entries });

  await pressButton(/^Directions to/);

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-34.903500,-56.161200',
      android: 'geo:-34.903500,-56.161200?q=-34.903500,-56.161200(Caf%C3%A9%20%26%20Lune)',
    }),
  );
});

it('names the next place and its date when nothing is due', async () => {
  await renderList({ entries: [buildEntry({ name: 'El Faro', visitedDaysAgo: [7] })] });

  expect(screen.getByRole('button', { name: 'Nothing is due' })).toHaveTextContent(
    /Next up: El FaroDue in 3 days · Tue, 12 Jan/,
  );
});
