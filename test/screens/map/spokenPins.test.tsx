import { fireEvent, screen } from '@testing-library/react-native';

import { createScreenReaderStandIn } from '../../../dev/createScreenReaderStandIn';
import { buildEntry } from '../../support/builders';
import { getPositionNorth } from '../../support/getPositionNorth';
import { panMap, renderMap } from '../../support/mapSteps';

const LABEL = 'Café Lune, 3 days overdue';

function renderWithScreenReader(entries = [buildEntry({ visitedDaysAgo: [13] })]) {
  return renderMap({
    entries,
    services: { screenReader: createScreenReaderStandIn({ isEnabled: true }) },
  });
}

it('gives a pin a button with its name and state, at its position', async () => {
  await renderWithScreenReader();

  expect(screen.getByRole('button', { name: LABEL })).toHaveStyle({ left: 195, top: 422 });
});

it('lets touches through to the map', async () => {
  await renderWithScreenReader();

  expect(screen.getByLabelText(LABEL)).toHaveStyle({ pointerEvents: 'none' });
});

it.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('opens the sheet on a double tap in %s', async (_, eventName) => {
  await renderWithScreenReader();

  fireEvent(screen.getByLabelText(LABEL), eventName);

  expect(await screen.findByRole('heading', { name: 'Café Lune' })).toBeOnTheScreen();
});

it('drops a pin that is panned out of view', async () => {
  await renderWithScreenReader();

  await panMap(getPositionNorth(5000));

  expect(screen.queryByLabelText(LABEL)).not.toBeOnTheScreen();
});

it('offers only the 12 most due pins', async () => {
  const neverVisited = Array.from({ length: 12 }, () => buildEntry());

  await renderWithScreenReader([buildEntry({ visitedDaysAgo: [13] }), ...neverVisited]);

  expect(screen.getAllByLabelText('Café Lune, Never visited')).toHaveLength(12);
  expect(screen.queryByLabelText(LABEL)).not.toBeOnTheScreen();
});

it('adds nothing while no screen reader is on', async () => {
  await renderMap({ entries: [buildEntry({ visitedDaysAgo: [13] })] });

  expect(screen.queryByLabelText(LABEL)).not.toBeOnTheScreen();
});
