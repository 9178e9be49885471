import { buildEntry, TEST_TODAY } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { parseFile } from '../../test/support/importFiles';
import { exportCsv } from './exportCsv';

const SPECIAL_NAMES = ['=1+1', '+34 Bar', '-Sur-', '@home', "'=1+1", '007', '7-11'];

async function exportText(...places: Parameters<typeof buildEntry>[0][]) {
  const { store } = await createTestStore({ entries: places.map(buildEntry) });

  return (await exportCsv(store.getState(), TEST_TODAY)).text;
}

it('writes a byte order mark, CRLF, and numbers and dates that a spreadsheet can use', async () => {
  const text = await exportText({ note: 'Soup, "hot"', visitedDaysAgo: [1, 9] });

  expect(text).toBe(
    '\ufeffName,Latitude,Longitude,Group,Address,Note,Last visit,Visits\r\n' +
      'Café Lune,-34.9035,-56.1612,Lunch,,"Soup, ""hot""",2027-01-08,2\r\n',
  );
});

it.each(SPECIAL_NAMES)('keeps the name %s as text', async (name) => {
  expect(await exportText({ name })).toContain(`\r\n"'${name}",`);
});

it('escapes a formula in a note of several lines', async () => {
  expect(await exportText({ note: '=1+1\nSoup' })).toContain(`"'=1+1\nSoup"`);
});

it('quotes a formula that follows a semicolon, where some locales split cells', async () => {
  expect(await exportText({ name: 'Sur;=1+1' })).toContain('\r\n"Sur;=1+1",');
});

it.each([...SPECIAL_NAMES, "'t Hoekje", 'Name', '-'])('re-imports the name %s', async (name) => {
  const { places } = await parseFile('places.csv', await exportText({ name }));

  expect(places).toMatchObject([{ name }]);
});

it('omits a deleted place', async () => {
  expect(await exportText({ name: 'Sur', deletedAt: 1 })).not.toContain('Sur');
});
