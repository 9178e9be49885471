/** Runs the bundled modules in a context that has only the globals of Hermes and Expo's runtime. */
import { buildSync } from 'esbuild';
import { createContext, runInContext } from 'node:vm';

import { buildEntry, TEST_TODAY } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import {
  buildCsv,
  buildFeature,
  buildGeoJson,
  buildGpx,
  buildKml,
  buildPlacemark,
  buildZip,
  toBytes,
} from '../../test/support/importFiles';

/** A new context has no Node or DOM global. These are the built-ins that it has beyond Hermes. */
const MISSING_BUILT_INS = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'FinalizationRegistry',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.RelativeTimeFormat',
  'Intl.Locale',
  'Array.prototype.toSorted',
  'String.prototype.toWellFormed',
];

const context = createContext({ TextEncoder, URLSearchParams });

function loadModule(contents: string) {
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    globalName: 'bundle',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
  });

  return runInContext(`${outputFiles[0].text}; bundle`, context);
}

MISSING_BUILT_INS.forEach((name) => runInContext(`delete globalThis.${name}`, context));
context.TextDecoder = loadModule(`export * from 'expo/src/winter/TextDecoder'`).TextDecoder;

const phone = loadModule(`
  export * from './parseImportFile';
  export * from './exportBackup';
  export * from './exportCsv';
  export const copyBytes = (bytes) => new Uint8Array(bytes);
`);

function parseOnPhone(name: string, content: string | Uint8Array) {
  return phone.parseImportFile(name, phone.copyBytes(toBytes(content)));
}

const KML = buildKml(
  buildPlacemark('Café 🍜', '<description><![CDATA[a&amp;b<br>]]></description>'),
);
const TAKEOUT_URL = `http://maps.google.com/?q=${encodeURIComponent('Café 🍜')}`;

it.each([
  ['list.csv', `\ufeff${buildCsv('Café 🍜,1,2,Lunch,22 Dec 2026')}`],
  ['saved.json', buildGeoJson(buildFeature([2, 1], { google_maps_url: TAKEOUT_URL }))],
  ['map.kml', KML],
  ['map.kmz', buildZip({ 'doc.kml': KML })],
  ['favorites.gpx', buildGpx('<wpt lat="1" lon="2"><name>Café 🍜</name></wpt>')],
])('parses %s', async (name, content) => {
  const { places } = await parseOnPhone(name, content);

  expect(places[0].name).toBe('Café 🍜');
});

it('refuses invalid UTF-8 with Expo’s TextDecoder', async () => {
  const result = parseOnPhone('list.csv', Buffer.from(buildCsv('Café,1,2'), 'latin1'));

  await expect(result).rejects.toHaveProperty('problem.code', 'notUtf8');
});

it.each(['exportBackup', 'exportCsv'])('parses the file that %s writes', async (functionName) => {
  const { store } = await createTestStore({ entries: [buildEntry()] });
  const [file] = [await phone[functionName](store.getState(), TEST_TODAY)].flat();

  const { places } = await parseOnPhone(file.name, file.text);

  expect(places[0].name).toBe('Café Lune');
});
