import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../../src/sync/startSyncSchedule';
import { buildEntry } from '../support/builders';
import { openPlaceSheet, pressButton } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import { renderSignedInApp } from '../support/renderSignedInApp';

it('shows a banner, keeps local data editable and does not sync after the plan has lapsed', async () => {
  const { api } = await renderSignedInApp({
    plan: 'lapsed',
    entries: [buildEntry({ name: 'Café Lune' })],
  });
  expect(await screen.findByText('Your plan has ended')).toBeOnTheScreen();

  await openPlaceSheet('Café Lune');
  await pressButton('Visited today');
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('0 days')).toBeOnTheScreen();
  expect(api.requestLog).not.toContainEqual(expect.stringContaining('/sync'));
});
