import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { renderMap } from '../../support/mapSteps';

describe('first run', () => {
  it('opens Search from "Find places"', async () => {
    await renderMap();

    await pressButton('Find places');

    expect(screen.getByLabelText('Search by name')).toBeOnTheScreen();
  });

  it('opens the import screen from "Import a list"', async () => {
    await renderMap();

    await pressButton('Import a list');

    expect(screen.getByRole('heading', { name: 'Import and export' })).toBeOnTheScreen();
  });
});

describe('"Go next"', () => {
  const overdue = buildEntry({ name: 'El Faro', visitedDaysAgo: [16] });

  it('names a never-visited place before an overdue one', async () => {
    await renderMap({ entries: [overdue, buildEntry({ name: 'Horno Sur' })] });

    expect(screen.getByRole('button', { name: /Go next/ })).toHaveTextContent(/Horno Sur/);
  });

  it('opens the sheet of its place', async () => {
    await renderMap({ entries: [overdue] });

    await pressButton(/Go next/);

    expect(screen.getByRole('heading', { name: 'El Faro' })).toBeOnTheScreen();
  });

  it('says when the next place is due while nothing is', async () => {
    await renderMap({ entries: [buildEntry({ visitedDaysAgo: [7] })] });

    expect(screen.getByRole('button', { name: /Nothing due/ })).toHaveTextContent(/Due in 3 days/);
  });
});

it('shows no group filter while there is only one group', async () => {
  await renderMap({ entries: [buildEntry()] });

  expect(screen.queryByRole('radio', { name: 'All' })).not.toBeOnTheScreen();
});
