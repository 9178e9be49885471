import type { Database } from '../../../src/database/database.js';
import { importOsmFile } from '../../../src/places/import/import-osm-file.js';
import type { OsmElement, OsmNode } from '../../../src/places/import/read-osm-file.js';
import { osmAddressTable } from '../../../src/places/osm-address.table.js';
import { osmPlaceTable } from '../../../src/places/osm-place.table.js';
import { it } from '../../support/app-fixture.js';
import { encodeOsmFile, writeTemporaryFile } from '../../support/osm-file.js';

const PARK_TAGS = { leisure: 'park', name: 'Green Park' };
const SQUARE_CENTER = { x: 21, y: 11 };
const SQUARE_RING = [1, 2, 3, 4, 1];
const SQUARE_NODES: OsmNode[] = [
  { type: 'node', id: 1, lat: 10, lon: 20 },
  { type: 'node', id: 2, lat: 10, lon: 22 },
  { type: 'node', id: 3, lat: 12, lon: 22 },
  { type: 'node', id: 4, lat: 12, lon: 20 },
];

function buildCafeNode(id: number, name: string, extraTags = {}): OsmNode {
  return {
    type: 'node',
    id,
    lat: 48.8566,
    lon: 2.3522,
    tags: { amenity: 'cafe', name, ...extraTags },
  };
}

async function importElements(database: Database, elements: OsmElement[], options = {}) {
  const filePath = await writeTemporaryFile(encodeOsmFile(elements));

  return importOsmFile(database, { filePath, ...options });
}

function listPlaces(database: Database) {
  return database.select().from(osmPlaceTable).orderBy(osmPlaceTable.providerId);
}

describe('importOsmFile', () => {
  it('imports a node at its position', async ({ database }) => {
    await importElements(database, [buildCafeNode(12_000_000_000, 'Lune')]);

    expect(await listPlaces(database)).toMatchObject([
      { providerId: 'osm:node/12000000000', name: 'Lune', location: { x: 2.3522, y: 48.8566 } },
    ]);
  });

  it('imports a way at its centroid', async ({ database }) => {
    await importElements(database, [
      ...SQUARE_NODES,
      { type: 'way', id: 1, refs: SQUARE_RING, tags: PARK_TAGS },
    ]);

    expect(await listPlaces(database)).toMatchObject([
      { providerId: 'osm:way/1', location: SQUARE_CENTER },
    ]);
  });

  it('imports a relation at the centroid of its outer ways', async ({ database }) => {
    await importElements(database, [
      ...SQUARE_NODES,
      { type: 'way', id: 1, refs: [1, 2, 3] },
      { type: 'way', id: 2, refs: [1, 4, 3] },
      {
        type: 'relation',
        id: 1,
        tags: PARK_TAGS,
        members: [1, 2].map((ref) => ({ type: 'way', ref, role: 'outer' })),
      },
    ]);

    expect(await listPlaces(database)).toMatchObject([
      { providerId: 'osm:relation/1', location: SQUARE_CENTER },
    ]);
  });

  it('locates a clipped way by the nodes that the file holds', async ({ database }) => {
    await importElements(database, [
      ...SQUARE_NODES,
      { type: 'way', id: 1, refs: [1, 2, 99], tags: PARK_TAGS },
    ]);

    expect(await listPlaces(database)).toMatchObject([{ location: { x: 21, y: 10 } }]);
  });

  it('imports the address of a building', async ({ database }) => {
    const tags = { 'addr:housenumber': '4', 'addr:street': 'Rue Ex' };

    await importElements(database, [
      ...SQUARE_NODES,
      { type: 'way', id: 1, refs: SQUARE_RING, tags },
    ]);

    expect(await database.select().from(osmAddressTable)).toMatchObject([
      { address: '4 Rue Ex', location: SQUARE_CENTER },
    ]);
  });

  it('replaces a NUL character in a name', async ({ database }) => {
    const tags = { ...PARK_TAGS, name: 'Green\u0000Park' };

    await importElements(database, [
      ...SQUARE_NODES,
      { type: 'way', id: 1, refs: SQUARE_RING, tags },
    ]);

    expect(await listPlaces(database)).toMatchObject([{ name: 'Green Park' }]);
  });

  it('summarizes what it imported and skipped', async ({ database }) => {
    const summary = await importElements(database, [
      buildCafeNode(1, 'Lune', { opening_hours: '24/7' }),
      buildCafeNode(2, 'Soleil', { 'addr:street': 'Rue Ex' }),
      { type: 'way', id: 1, refs: [98, 99], tags: PARK_TAGS },
    ]);

    expect(summary).toEqual({
      placeCount: 2,
      placeWithHoursCount: 1,
      addressCount: 1,
      skippedCount: 1,
    });
  });

  it('reports progress up to the end of the file', async ({ database }) => {
    const onProgress = vi.fn();

    await importElements(database, [buildCafeNode(1, 'Lune')], { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith('Reading the file', 1);
  });
});

describe('a second import', () => {
  const FIRST_PLACE = { providerId: 'osm:node/1', name: 'Lune' };
  const SECOND_FILE = encodeOsmFile([buildCafeNode(1, 'Renamed'), buildCafeNode(2, 'Soleil')]);

  it.beforeEach(async ({ database }) => {
    await importElements(database, [buildCafeNode(1, 'Lune')]);
  });

  it('updates a place and keeps its providerId', async ({ database }) => {
    await importElements(database, [buildCafeNode(1, 'Renamed')]);

    expect(await listPlaces(database)).toMatchObject([{ ...FIRST_PLACE, name: 'Renamed' }]);
  });

  it('keeps the places of other extracts', async ({ database }) => {
    await importElements(database, [buildCafeNode(2, 'Soleil')]);

    expect(await listPlaces(database)).toMatchObject([FIRST_PLACE, { name: 'Soleil' }]);
  });

  it('deletes the other places with shouldReplace', async ({ database }) => {
    await importElements(database, [buildCafeNode(2, 'Soleil')], { shouldReplace: true });

    expect(await listPlaces(database)).toMatchObject([{ name: 'Soleil' }]);
  });

  it.for([
    { defect: 'empty', content: '' },
    { defect: 'XML', content: '<?xml version="1.0"?><osm></osm>' },
    { defect: 'truncated', content: SECOND_FILE.subarray(0, -10) },
    { defect: 'corrupt', content: Buffer.from(SECOND_FILE).fill(0, SECOND_FILE.length - 10) },
  ])('changes nothing when the file is $defect', async ({ content }, { database }) => {
    const filePath = await writeTemporaryFile(content);

    const result = importOsmFile(database, { filePath, shouldReplace: true });

    await expect(result).rejects.toThrow(`${filePath} is damaged or is not an .osm.pbf file`);
    expect(await listPlaces(database)).toMatchObject([FIRST_PLACE]);
  });

  it('changes nothing when the file is missing', async ({ database }) => {
    const result = importOsmFile(database, { filePath: 'missing.osm.pbf', shouldReplace: true });

    await expect(result).rejects.toThrow('Cannot open missing.osm.pbf: the file does not exist');
    expect(await listPlaces(database)).toMatchObject([FIRST_PLACE]);
  });
});
