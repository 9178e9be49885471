import { createPickedFile } from '../../../dev/createPickedFile';
import type { StoreSeed } from '../../support/createTestStore';
import { openTab, pressButton } from '../../support/interactions';
import { renderMap } from '../../support/mapSteps';

export async function openImportScreen(seed: StoreSeed = {}) {
  const app = await renderMap(seed);
  await openTab('Settings');
  await pressButton('Import and export');

  return { ...app, files: jest.mocked(app.services.files) };
}

export async function chooseFile(content: string | Uint8Array, seed: StoreSeed = {}) {
  const app = await openImportScreen(seed);
  app.files.pickFile.mockResolvedValue(createPickedFile('Favorites.csv', content));
  await pressButton('Choose a file');

  return app;
}
