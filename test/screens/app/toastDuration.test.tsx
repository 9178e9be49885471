import { screen } from '@testing-library/react-native';

import { createScreenReaderStandIn } from '../../../dev/createScreenReaderStandIn';
import {
  ACTION_TOAST_DURATION_MS,
  SPOKEN_ACTION_TOAST_DURATION_MS,
} from '../../../src/styles/tokens';
import { buildEntry } from '../../support/builders';
import { openPlaceSheet, pressButton } from '../../support/interactions';
import { advanceTime, renderApp } from '../../support/renderApp';

async function showUndoToast({ isScreenReaderEnabled }) {
  await renderApp({
    entries: [buildEntry({ name: 'Café Lune', visitedDaysAgo: [3] })],
    services: { screenReader: createScreenReaderStandIn({ isEnabled: isScreenReaderEnabled }) },
  });
  await openPlaceSheet('Café Lune');
  await pressButton('Visited today');
  await screen.findByRole('button', { name: 'Undo' });
}

it('hides Undo after a few seconds', async () => {
  await showUndoToast({ isScreenReaderEnabled: false });

  await advanceTime(ACTION_TOAST_DURATION_MS);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('offers Undo for a minute while a screen reader is on', async () => {
  await showUndoToast({ isScreenReaderEnabled: true });

  await advanceTime(SPOKEN_ACTION_TOAST_DURATION_MS - 1000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
