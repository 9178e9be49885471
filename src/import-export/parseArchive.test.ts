import { strFromU8, Zip, ZipDeflate } from 'fflate';

import {
  buildCsv,
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  buildZip,
  parseFile,
  toBytes,
} from '../../test/support/importFiles';
import { COUNT_LIMITS, MAX_FILE_BYTES, MAX_XML_BYTES } from './sizeLimits';

const CSV = buildCsv('Sur,1,2');
const DIRECTORY_ENTRY_SIGNATURE = 'PK\x01\x02';
const ORIGINAL_SIZE_OFFSET = 24;

const parseZip = (contents) => parseFile('export.zip', buildZip(contents));

function setDeclaredSize(archive: Uint8Array, byteCount: number) {
  const entryOffset = strFromU8(archive, true).lastIndexOf(DIRECTORY_ENTRY_SIGNATURE);

  new DataView(archive.buffer).setUint32(entryOffset + ORIGINAL_SIZE_OFFSET, byteCount, true);
}

it('reads every place file, and ignores images and system files', async () => {
  const result = await parseZip({
    'Takeout/Saved/Cafés.csv': CSV,
    'doc.kml': buildKml(buildPlacemark('Norte')),
    'images/pin.png': Uint8Array.of(0x89),
    '__MACOSX/._doc.kml': Uint8Array.of(0xff),
  });

  expect(result).toMatchObject({ groups: [{ name: 'Cafés' }, { name: 'Milan' }], skippedRows: [] });
});

it('reads an archive that was written as a stream', async () => {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('list.csv');
  archive.add(entry);
  entry.push(toBytes(CSV), true);
  archive.end();

  const { places } = await parseFile('export.zip', new Uint8Array(Buffer.concat(chunks)));

  expect(places).toMatchObject([{ name: 'Sur' }]);
});

it('ignores the copy without coordinates in a Mapstr export', async () => {
  const result = await parseZip({
    'mapstr.csv': 'name,address,tags\nSur,4 Elm Row,Tapas',
    'mapstr.geojson': buildGeoJson(buildFeature([2, 1], { name: 'Sur' })),
  });

  expect(result).toMatchObject({ places: [{ name: 'Sur' }], skippedRows: [] });
});

it('keeps a list without coordinates that only shares a name with another file', async () => {
  const { skippedRows } = await parseZip({ 'a.csv': CSV, 'b.csv': 'Title,URL\nSur,\nNorte,' });

  expect(skippedRows).toMatchObject([{ name: 'Sur' }, { name: 'Norte' }]);
});

it('lists an unreadable file and a nested archive beside the readable places', async () => {
  const result = await parseZip({
    'a.csv': CSV,
    'b.json': '{',
    'c.kmz': buildZip({ 'd.csv': CSV }),
  });

  expect(result).toMatchObject({
    places: [{ name: 'Sur' }],
    skippedRows: [
      { name: 'b.json', reason: 'unreadableFile' },
      { name: 'c.kmz', reason: 'unreadableFile' },
    ],
  });
});

it.each([
  ['nestedArchive', () => ({ 'inner.zip': buildZip({ 'a.csv': CSV }) })],
  ['unsupportedFormat', () => ({ 'xl/workbook.xml': '<workbook/>' })],
  ['xmlTooLarge', () => ({ 'doc.kml': new Uint8Array(MAX_XML_BYTES + 1) })],
  ['tooManyFiles', () => ({ ...Array(COUNT_LIMITS.tooManyFiles + 1).fill('') })],
])('refuses an archive with the problem %s', async (code, createContents) => {
  await expect(parseZip(createContents())).rejects.toHaveProperty('problem.code', code);
});

it('refuses files that together exceed the limit, before it inflates any', async () => {
  const half = new Uint8Array(MAX_FILE_BYTES / 2 + 1);
  const onProgress = jest.fn();

  const result = parseFile('bomb.zip', buildZip({ 'a.csv': half, 'b.csv': half }), { onProgress });

  await expect(result).rejects.toHaveProperty('problem.code', 'tooLarge');
  expect(onProgress).not.toHaveBeenCalled();
});

it('stops in the first chunk of an entry that exceeds its declared size', async () => {
  const archive = buildZip({ 'a.csv': new Uint8Array(MAX_FILE_BYTES + 1) });
  setDeclaredSize(archive, 100);
  const onProgress = jest.fn();

  const result = parseFile('bomb.zip', archive, { onProgress });

  await expect(result).rejects.toHaveProperty('problem.code', 'damaged');
  expect(onProgress).not.toHaveBeenCalled();
});

it('refuses a truncated archive', async () => {
  const result = parseFile('export.zip', buildZip({ 'a.csv': CSV }).slice(0, -30));

  await expect(result).rejects.toHaveProperty('problem.code', 'damaged');
});
