import { screen } from '@testing-library/react-native';

import { buildEntry, buildGroup, TEST_GROUP_ID } from '../../support/builders';
import { buildViewerSeed } from '../../support/buildViewerSeed';
import { buildCsv } from '../../support/importFiles';
import { openTab, pressButton, selectOption } from '../../support/interactions';
import { listPinNames, readStoredPlaces } from '../../support/mapSteps';
import { chooseFile } from './importSteps';

const CSV = buildCsv('Sur,10,20,Tapas,2026-12-22', 'Norte,11,21,Coffee');

async function importPlaces() {
  await pressButton('Import 2 places');
  await screen.findByRole('heading', { name: 'Import complete' });
}

it('lists the new places under their groups before anything changes', async () => {
  const { services } = await chooseFile(CSV);

  expect(await screen.findByRole('heading', { name: 'Tapas' })).toBeOnTheScreen();
  expect(screen.getByText('Last visit 22 Dec 2026')).toBeOnTheScreen();
  expect(await readStoredPlaces(services)).toEqual([]);
});

it('names the columns that it leaves out', async () => {
  await chooseFile('Name,Lat,Lng,Cuisine,Visited\nSur,10,20,Thai,2026-12-22');

  expect(await screen.findByText('Columns left out: Cuisine, Visited')).toBeOnTheScreen();
});

it('renders only the first rows of a long file', async () => {
  await chooseFile(buildCsv(...Array.from({ length: 500 }, (_, index) => `Place ${index},1,2`)));

  expect((await screen.findAllByText(/^Place \d+$/)).length).toBeLessThan(50);
});

it('offers no import when every place is already saved', async () => {
  await chooseFile(buildCsv('Sur,10,20'), {
    entries: [buildEntry({ name: 'Sur', lat: 10, lng: 20 })],
  });

  expect(await screen.findByText('In Lunch')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

it('lists the imported places when no row was skipped', async () => {
  await chooseFile(CSV);

  await importPlaces();

  expect(await screen.findByText('Norte')).toBeOnTheScreen();
});

it('does not mention visits after importing a file without any', async () => {
  await chooseFile(buildCsv('Sur,10,20', 'Norte,11,21'));

  await importPlaces();

  expect(screen.getByText('2 places added from Favorites.csv')).toBeOnTheScreen();
});

it('shows the imported places on the map', async () => {
  await chooseFile(CSV);
  await importPlaces();

  await pressButton('Show on the map');

  expect(await screen.findByLabelText('Pin: Sur')).toBeOnTheScreen();
});

it('imports into the one group that is picked', async () => {
  const { services } = await chooseFile(CSV, { groups: [buildGroup()] });

  await selectOption('Lunch');
  await importPlaces();

  expect(await readStoredPlaces(services)).toMatchObject([
    { groupId: TEST_GROUP_ID },
    { groupId: TEST_GROUP_ID },
  ]);
});

it('warns that the members of a picked shared group will see the places', async () => {
  await chooseFile(CSV, { ...buildViewerSeed('active'), groups: [buildGroup({ shared: true })] });

  await selectOption('Lunch, shared');

  expect(await screen.findByText(/^Everyone in Lunch will see/)).toBeOnTheScreen();
});

it('does not offer a read-only group', async () => {
  await chooseFile(CSV, { ...buildViewerSeed('lapsed'), groups: [buildGroup({ shared: true })] });
  await screen.findByRole('radio', { name: 'The file’s groups' });

  expect(screen.queryByRole('radio', { name: 'Lunch, shared' })).toBeNull();
});

it('undoes the import', async () => {
  await chooseFile(CSV);
  await importPlaces();

  await pressButton('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(listPinNames()).toEqual([]);
});

it('still undoes the import after a look at the map', async () => {
  await chooseFile(CSV);
  await importPlaces();
  await pressButton('Show on the map');
  await openTab('Settings');
  await pressButton('Import and export');

  await pressButton(/^Review or undo last import/);
  await pressButton('Undo import');

  expect(listPinNames()).toEqual([]);
});

it('discards the preview when the user goes back', async () => {
  await chooseFile(CSV);
  await screen.findByText('Sur');

  await pressButton('Back');
  await pressButton('Import and export');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
