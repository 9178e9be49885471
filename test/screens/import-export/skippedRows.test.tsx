import { screen } from '@testing-library/react-native';

import { buildCsv } from '../../support/importFiles';
import { pressButton, selectOption } from '../../support/interactions';
import { chooseFile } from './importSteps';

const CSV = buildCsv('Sur,10,20', 'Zorro Azul,,', 'Oeste,,', 'Norte,11,21,,last spring');

async function showSkippedRows() {
  await chooseFile(CSV);
  await selectOption('Skipped 3');
}

it('gives the row and the reason', async () => {
  await showSkippedRows();

  expect(screen.getByText('Row 3 · No position in the file')).toBeOnTheScreen();
  expect(screen.getByText(/^Row 5 · Last visit is not a date/)).toBeOnTheScreen();
});

it('opens Search with the name of a row that needs a position', async () => {
  await showSkippedRows();

  await pressButton('Find Zorro Azul');

  expect(await screen.findByLabelText('Search by name')).toHaveDisplayValue('Zorro Azul');
});

it('returns from Search to the pending import and the other skipped rows', async () => {
  await showSkippedRows();
  await pressButton('Find Zorro Azul');

  await pressButton('Back to import');

  expect(await screen.findByRole('button', { name: 'Find Oeste' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 place' })).toBeEnabled();
});

it('returns from Search to the skipped rows of a finished import', async () => {
  await chooseFile(CSV);
  await pressButton('Import 1 place');
  await pressButton('Find Zorro Azul');

  await pressButton('Back to import');

  expect(await screen.findByRole('button', { name: 'Find Oeste' })).toBeOnTheScreen();
});

it('marks a row whose place was added through Search', async () => {
  await showSkippedRows();
  await pressButton('Find Zorro Azul');
  await pressButton('Add it yourself');
  await pressButton('Save');

  await pressButton('Back to import');

  expect(await screen.findByText('Row 3 · You have a place of this name')).toBeOnTheScreen();
});
