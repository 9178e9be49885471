import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { getRowNames, renderList } from './renderList';

const entries = [
  buildEntry({ name: 'Recent', visitedDaysAgo: [2] }),
  buildEntry({ name: 'At its target', visitedDaysAgo: [10] }),
  buildEntry({ name: 'Overdue', visitedDaysAgo: [40] }),
  buildEntry({ name: 'Saved second', createdAt: 2 }),
  buildEntry({ name: 'Saved first', createdAt: 1 }),
];

function buildNeverVisitedEntries(count: number) {
  return Array.from({ length: count }, (_, index) => buildEntry({ name: `Untried ${index}` }));
}

it('asks for a first place when there is none', async () => {
  await renderList({});

  expect(screen.getByText('Add your first place from the map')).toBeOnTheScreen();
});

it('lists the places after the top pick by due ratio', async () => {
  await renderList({ entries });

  expect(getRowNames()).toEqual(['Saved second', 'Overdue', 'At its target', 'Recent']);
});

it.each([
  ['Saved second', /Never visited/],
  ['Overdue', /30 days overdue/],
  ['At its target', /Due today/],
  ['Recent', /Due in 8 days/],
])('gives the row "%s" the reason %s', async (name, expectedReason) => {
  await renderList({ entries });

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedReason);
});

it('hides the rows of a collapsed section', async () => {
  await renderList({ entries });

  await pressButton('Due, 2 places');

  expect(getRowNames()).toEqual(['Saved second', 'Recent']);
});

it('moves a visited row to "Not yet"', async () => {
  await renderList({ entries });

  await pressButton('Visited today: Overdue');

  expect(screen.getByRole('button', { name: 'Not yet, 2 places' })).toBeOnTheScreen();
});

it('shows a due place within three rows of 150 never-visited places', async () => {
  await renderList({ entries: [...entries, ...buildNeverVisitedEntries(150)] });

  expect(getRowNames().indexOf('Overdue')).toBe(2);
});

it('shows the rest of a long section on request', async () => {
  await renderList({ entries: [...entries, ...buildNeverVisitedEntries(6)] });

  await pressButton('Show 5 more');

  expect(screen.getAllByText(/^Untried/)).toHaveLength(6);
});
