import { MAX_NOTE_LENGTH } from '../../../src/domain/inputs';
import type { PickedFile } from '../../../src/services/FileService';
import { createPickedFile } from '../../createPickedFile';
import { DEMO_GROUPS, type DemoGroup } from '../../demo/demoData';
import { generateDemoGroups } from '../../demo/generateDemoGroups';
import { seedDemoData } from '../../demo/seedDemoData';
import type { Scenario } from './scenario';

const LONG_NOTE_PLACE_COUNT = 2600;
const HEADER = 'Name,Latitude,Longitude,Group,Address,Last visit';

const SAVED_ROWS = DEMO_GROUPS.flatMap((group) => group.places.slice(0, 1)).map(
  ({ name, lat, lng }, index) => `${name},${lat},${lng},,,${index === 0 ? '2025-05-20' : ''}`,
);

const FAVORITES = [
  HEADER,
  'Empanadas del Faro,-34.9062,-56.1588,Lunch,Av. Brasil 2410,',
  'La Huerta Chica,-34.9008,-56.1651,Lunch,Rivera 2125,2025-11-18',
  'Wok de Barrio,-34.9051,-56.1674,Lunch,Canelones 2280,',
  'Bodega Tannat,-34.9089,-56.1603,Wine bars,Bulevar España 2533,2025-10-03',
  'La Cava Azul,-34.9021,-56.1559,Wine bars,Soca 1312,',
  'Heladería Polar,,,Coffee,,',
  'Sushi Rambla,,,Lunch,,',
  'Pizzería Trattoria Uno,-34.9044,-56.1621,Lunch,,last spring',
  'Cantina del Prado,-349.1,-56.2,Lunch,,',
  ...SAVED_ROWS,
].join('\n');

/** `Café` in Windows-1252. */
const LEGACY_BYTES = Uint8Array.of(0x43, 0x61, 0x66, 0xe9);

function createImportScenario(name: string, description: string, file: PickedFile): Scenario {
  return {
    name,
    description: `Import: ${description}`,
    seedStore: (store) => seedDemoData(store),
    overrideServices: ({ files }) => ({ files: { ...files, pickFile: async () => file } }),
  };
}

function createLongNoteGroups(): DemoGroup[] {
  const note = '🍜'.repeat(MAX_NOTE_LENGTH);

  return generateDemoGroups(LONG_NOTE_PLACE_COUNT).map((group) => ({
    ...group,
    places: group.places.map((place) => ({ ...place, note, visitedDaysAgo: [] })),
  }));
}

export const importScenarios: Scenario[] = [
  createImportScenario(
    'import-preview',
    'new, saved and skipped rows',
    createPickedFile('Favorites.csv', FAVORITES),
  ),
  createImportScenario(
    'import-unknown-columns',
    'columns that are left out',
    createPickedFile(
      'Lunch spots.csv',
      'Name,Lat,Lng,Cuisine,Price\nWok de Barrio,-34.9051,-56.1674,Thai,$$',
    ),
  ),
  createImportScenario('import-progress', 'a file that never finishes loading', {
    ...createPickedFile('Takeout.zip', ''),
    readBytes: () => new Promise(() => undefined),
  }),
  createImportScenario(
    'import-unreadable',
    'a file that is not UTF-8',
    createPickedFile('Favorites.csv', LEGACY_BYTES),
  ),
  createImportScenario(
    'import-ambiguous-date',
    'a date with two readings',
    createPickedFile('Favorites.csv', `${HEADER}\nLa Cava Azul,-34.9021,-56.1559,,,03/04/2025`),
  ),
  {
    name: 'export-split',
    description: 'Export: a backup above 20 MB',
    seedStore: (store) => seedDemoData(store, createLongNoteGroups()),
  },
];
