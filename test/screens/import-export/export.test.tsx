import { screen } from '@testing-library/react-native';

import * as backup from '../../../src/import-export/exportBackup';
import { buildEntry } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { openImportScreen } from './importSteps';

it.each([
  [/^Export a backup/, 'verdue-backup-2027-01-09.geojson', 'application/geo+json'],
  [/^Export a spreadsheet/, 'verdue-places-2027-01-09.csv', 'text/csv'],
])('shares the file of %s', async (label, name, mimeType) => {
  const { files } = await openImportScreen({ entries: [buildEntry()] });

  await pressButton(label);

  expect(files.shareFile.mock.calls).toEqual([
    [{ name, mimeType, text: expect.stringContaining('Café Lune') }],
  ]);
});

it('reports a file that cannot be shared', async () => {
  const { files } = await openImportScreen({ entries: [buildEntry()] });
  files.shareFile.mockRejectedValue(new Error('No space left on device'));

  await pressButton(/^Export a backup/);

  expect(await screen.findByText(/^The file could not be shared/)).toBeOnTheScreen();
});

it('offers each file of a split backup', async () => {
  const parts = ['first', 'second'].map((name) => ({ name, mimeType: 'text/plain', text: name }));
  jest.spyOn(backup, 'exportBackup').mockResolvedValueOnce(parts);
  const { files } = await openImportScreen();
  await pressButton(/^Export a backup/);

  await pressButton('File 2 of 2');

  expect(files.shareFile.mock.calls).toEqual([[parts[1]]]);
});
