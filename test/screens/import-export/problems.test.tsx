import { screen } from '@testing-library/react-native';

import { buildCsv } from '../../support/importFiles';
import { pressButton } from '../../support/interactions';
import { chooseFile, openImportScreen } from './importSteps';

it('names the size limit without reading an oversized file', async () => {
  const { files } = await openImportScreen();
  const readBytes = jest.fn();
  files.pickFile.mockResolvedValue({ name: 'Takeout.zip', byteCount: 30_000_000, readBytes });

  await pressButton('Choose a file');

  expect(await screen.findByText(/^The limit is 20 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('says how to save a file that is not UTF-8', async () => {
  await chooseFile(Uint8Array.of(0x43, 0x61, 0x66, 0xe9));

  expect(await screen.findByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

it('reports a picker that fails', async () => {
  const { files } = await openImportScreen();
  files.pickFile.mockRejectedValue(new Error('Provider is offline'));

  await pressButton('Choose a file');

  expect(
    await screen.findByRole('heading', { name: 'This file could not be opened' }),
  ).toBeOnTheScreen();
});

it('shows progress while a file loads', async () => {
  const { files } = await openImportScreen();
  files.pickFile.mockResolvedValue({
    name: 'a.csv',
    byteCount: 1,
    readBytes: () => new Promise(jest.fn()),
  });

  await pressButton('Choose a file');

  expect(await screen.findByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
});

it('reads an ambiguous date as the user answers', async () => {
  await chooseFile(buildCsv('Sur,10,20,,03/04/2026'));

  await pressButton('4 March 2026 (month first)');

  expect(await screen.findByText('Last visit 4 Mar 2026')).toBeOnTheScreen();
});
