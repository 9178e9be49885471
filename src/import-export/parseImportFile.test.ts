import { buildCsv, buildKml, buildPlacemark, parseFile } from '../../test/support/importFiles';
import { COUNT_LIMITS, MAX_FILE_BYTES, MAX_XML_BYTES } from './sizeLimits';

const NESTING_DEPTH = 100_000;

it.each([
  ['list.csv', MAX_FILE_BYTES, { code: 'tooLarge', limit: 20 }],
  ['map.KML', MAX_XML_BYTES, { code: 'xmlTooLarge', limit: 5 }],
])('names the limit that %s exceeds', async (name, maxByteCount, problem) => {
  await expect(parseFile(name, new Uint8Array(maxByteCount + 1))).rejects.toHaveProperty(
    'problem',
    problem,
  );
});

it.each([
  ['Windows-1252 text', 'list.csv', Buffer.from(buildCsv('Café,1,2'), 'latin1'), 'notUtf8'],
  ['UTF-16 text', 'list.csv', Buffer.from(`\ufeff${buildCsv()}`, 'utf16le'), 'notUtf8'],
  ['a photo', 'menu.jpg', Uint8Array.of(0xff, 0xd8, 0xff), 'unsupportedFormat'],
  ['a web page', 'map.html', '<html></html>', 'unsupportedFormat'],
  [
    'deeply nested JSON',
    'a.json',
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
    'tooDeep',
  ],
  ['large XML under another name', 'map.txt', `<kml>${' '.repeat(MAX_XML_BYTES)}`, 'xmlTooLarge'],
  ['truncated JSON', 'a.json', '{"features":[', 'damaged'],
  ['JSON after a comment', 'a.json', '// Mine\n{}', 'damaged'],
  ['truncated XML', 'map.kml', '<kml><Document>', 'damaged'],
  ['an empty file', 'list.csv', '', 'noPlaces'],
  ['a header without rows', 'list.csv', buildCsv(), 'noPlaces'],
  ['a newer backup', 'a.geojson', '{"verdue":{"version":2}}', 'newerVersion'],
])('refuses %s', async (_, name, content, code) => {
  await expect(parseFile(name, content)).rejects.toHaveProperty('problem.code', code);
});

it.each([
  ['tooManyRows', () => 'Sur,1,2'],
  ['tooManyGroups', (_, index) => `Place ${index},1,2,Group ${index}`],
])('refuses a table with the problem %s', async (code, createRow) => {
  const limit = COUNT_LIMITS[code];
  const text = buildCsv(Array.from({ length: limit + 1 }, createRow).join('\n'));

  await expect(parseFile('list.csv', text)).rejects.toHaveProperty('problem', { code, limit });
});

it('recognizes a format by its content', async () => {
  const { places } = await parseFile('map.kml.xml', buildKml(buildPlacemark('Sur')));

  expect(places).toMatchObject([{ name: 'Sur' }]);
});

it('keeps a name of 80 emoji whole', async () => {
  const name = '🍜'.repeat(80);

  const { places } = await parseFile('list.csv', buildCsv(`${name},1,2`));

  expect(places).toMatchObject([{ name, shortenedText: null }]);
});

it('shortens a longer name and keeps the full text in the note', async () => {
  const name = '🍜'.repeat(81);

  const { places } = await parseFile('list.csv', buildCsv(`${name},1,2,,,Soup`));

  expect(places).toMatchObject([
    { name: `${'🍜'.repeat(79)}…`, note: `${name}\nSoup`, shortenedText: 'name' },
  ]);
});

it('flags a place whose note it shortens', async () => {
  const { places } = await parseFile('list.csv', buildCsv(`Sur,1,2,,,${'a'.repeat(2001)}`));

  expect(places).toMatchObject([{ note: `${'a'.repeat(1999)}…`, shortenedText: 'details' }]);
});

it('joins the visits and notes of a place that is listed twice', async () => {
  const text = buildCsv('Sur,1,2,,2026-05-01,Soup', 'SUR,1.0001,2,,2026-04-01,Cash only');

  expect(await parseFile('list.csv', text)).toMatchObject({
    places: [{ note: 'Soup\nCash only', visitDates: ['2026-04-01', '2026-05-01'] }],
    skippedRows: [{ reason: 'duplicate', origin: { rowNumber: 3 } }],
  });
});

it('reports rising progress for a long file', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => `Place ${index},1,2`);
  const fractions: number[] = [];

  await parseFile('list.csv', buildCsv(...rows), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(new Set(fractions).size).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
