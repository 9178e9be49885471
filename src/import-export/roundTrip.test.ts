import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { buildEntry, buildGroup, TEST_NOW, TEST_TODAY } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { createBackupText, importFile, parseFile, planFile } from '../../test/support/importFiles';
import { GROUP_COLORS } from '../domain/inputs';
import { cleanText } from '../domain/text';
import { getVisitDays } from '../domain/visitHistory';
import type { AppStore } from '../store/appState';
import { selectVisibleGroups } from '../store/selectors';
import { exportCsv } from './exportCsv';

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 };

const anyCharacter = fc.oneof(
  fc.constantFrom(...'=+-@\'",;\t\n 7é🍜'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const anyText = fc.string({ unit: anyCharacter, maxLength: 40 }).map(cleanText).filter(Boolean);

/** Repeats often, to yield groups of one name, and places of one name at one position. */
const anyName = fc.oneof(fc.constantFrom('My places', 'Sur', 'sur'), anyText);

// Adding 0 turns -0, which JSON cannot hold, into 0.
const anyDegrees = (limit: number) =>
  fc.oneof(
    fc.constant(0),
    fc.double({ min: -limit, max: limit, noNaN: true }).map((degrees) => degrees + 0),
  );

const anyPlace = fc.record({
  name: anyName,
  lat: anyDegrees(90),
  lng: anyDegrees(180),
  address: fc.option(anyText),
  note: fc.option(anyText),
  providerId: fc.option(fc.constantFrom('n1', 'n2')),
  hoursJson: fc.option(fc.constant('{"mon":["08:00","18:00"]}')),
  createdAt: fc.oneof(fc.constant(TEST_NOW), fc.integer({ min: 0, max: TEST_NOW })),
  visitedDaysAgo: fc.uniqueArray(fc.integer({ min: -1, max: 4000 }), { maxLength: 5 }),
});

const anyGroups = fc.array(
  fc.record({
    name: anyName,
    intervalDays: fc.oneof(fc.constant(14), fc.integer({ min: 1, max: 365 })),
    color: fc.constantFrom(GROUP_COLORS.blue, GROUP_COLORS.plum),
    places: fc.array(anyPlace, { maxLength: 6 }),
  }),
  { minLength: 1, maxLength: 4 },
);

async function restoreGroups(generatedGroups) {
  const groups = generatedGroups.map(({ places, ...group }) =>
    buildGroup({ ...group, id: randomUUID() }),
  );
  const entries = generatedGroups.flatMap(({ places }, index) =>
    places.map((place) => buildEntry({ ...place, groupId: groups[index].id })),
  );
  const source = await createTestStore({ groups, entries });
  const target = await createTestStore({ getNow: () => TEST_NOW });
  const text = await createBackupText(source.store);
  await importFile(target.store, text);

  return { source: source.store, target: target.store, text };
}

/** Returns everything except IDs and sync fields, in an order that does not depend on them. */
function getContents(store: AppStore) {
  const entries = [...store.getState().entries.values()];

  return selectVisibleGroups(store.getState())
    .map((group) => {
      const places = entries
        .filter(({ place }) => place.groupId === group.id)
        .map((entry) => {
          const { name, lat, lng, address, note, providerId, hoursJson, createdAt } = entry.place;
          const dates = getVisitDays(entry).map(({ date }) => date);

          return JSON.stringify({
            name,
            lat,
            lng,
            address,
            note,
            providerId,
            hoursJson,
            createdAt,
            dates,
          });
        });

      return JSON.stringify([group.name, group.intervalDays, group.color, places.sort()]);
    })
    .sort();
}

it('restores every group, place and visit of a backup', async () => {
  const property = fc.asyncProperty(anyGroups, async (groups) => {
    const { source, target } = await restoreGroups(groups);

    expect(getContents(target)).toEqual(getContents(source));
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('finds nothing to add in a backup that is already restored', async () => {
  const property = fc.asyncProperty(anyGroups, async (groups) => {
    const { target, text } = await restoreGroups(groups);

    const { counts } = await planFile(target, text);

    expect(counts).toEqual({ groupCount: 0, placeCount: 0, visitCount: 0 });
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('re-imports the name and note of any place from the CSV export', async () => {
  const anySingleLine = anyText.filter((text) => !/[\t\r\n]/.test(text));
  const anyNote = anyText.filter((text) => !text.includes('\r'));
  const property = fc.asyncProperty(anySingleLine, anyNote, async (name, note) => {
    const { store } = await createTestStore({ entries: [buildEntry({ name, note })] });
    const file = await exportCsv(store.getState(), TEST_TODAY);

    const { places } = await parseFile(file.name, file.text);

    expect(places).toMatchObject([{ name, note }]);
  });

  await fc.assert(property, { ...RUN_OPTIONS, examples: [['Two  spaces\u00a0apart', 'Soup']] });
});
