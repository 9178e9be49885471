import { buildCsv, parseFile } from '../../../test/support/importFiles';

const parseCsv = (text: string) => parseFile('Favorites.csv', text);

it.each([
  ['commas', 'name,latitude,longitude,group\nCafé Sur,-34.91,-56.16,Lunch'],
  ['semicolons and decimal commas', 'name;latitude;longitude;group\nCafé Sur;-34,91;-56,16;Lunch'],
  ['tabs', 'name\tlatitude\tlongitude\tgroup\nCafé Sur\t-34.91\t-56.16\tLunch'],
  ['quoted decimal commas', 'name,lat,lng,group\nCafé Sur,"-34,91","-56,16",Lunch'],
  ['synonyms in another order', 'LIST,Long,Lat (°), Place_Name \nLunch,-56.16,-34.91,Café Sur'],
  ['a title row', 'Place\nMine, 2026\n\nname;lat;lon;group\nCafé Sur;-34.91;-56.16;Lunch'],
  ['empty rows', 'name,lat,lon,group\n,,,\n  \nCafé Sur,-34.91,-56.16,Lunch\n\n'],
  ['a byte order mark and CRLF', '\ufeffname,lat,lon,group\r\nCafé Sur,-34.91,-56.16,Lunch\r\n'],
  ['a repeated header', 'name,lat,lon,group\nname,lat,lon,group\nCafé Sur,-34.91,-56.16,Lunch'],
  ['a line break in a name', 'name,lat,lon,group\n"Café\nSur",-34.91,-56.16,Lunch'],
  ['one coordinates column', 'name,coordinates,group\nCafé Sur,"-34.91, -56.16",Lunch'],
  ['a WKT column', 'WKT,name,group\nPOINT (-56.16 -34.91),Café Sur,Lunch'],
  ['a URL as the coordinates', 'name,gps,group\nCafé Sur,"geo:-34.91,-56.16",Lunch'],
  ['coordinates as the location', 'name,location,group\nCafé Sur,"-34.91, -56.16",Lunch'],
  ['the name as the location', 'location,lat,lng,group\nCafé Sur,-34.91,-56.16,Lunch'],
  ['two URL columns', 'name;url;Google Maps;group\nCafé Sur;sur.example;geo:-34.91,-56.16;Lunch'],
  ['a restaurant name column', 'Restaurant Name,Lat,Long,Group\nCafé Sur,-34.91,-56.16,Lunch'],
  ['a Spanish header', 'Nombre;Latitud;Longitud;Categoría\nCafé Sur;-34,91;-56,16;Lunch'],
  ['a Japanese header', 'タイトル,緯度,経度,グループ\nCafé Sur,-34.91,-56.16,Lunch'],
])('reads a spreadsheet with %s', async (_, text) => {
  expect(await parseCsv(text)).toMatchObject({
    places: [{ name: 'Café Sur', lat: -34.91, lng: -56.16, group: { name: 'Lunch' } }],
    skippedRows: [],
  });
});

it('reads the address, note and last visit', async () => {
  const { places } = await parseCsv(
    'name,lat,lng,address,notes,last visited\nSur,1,2,4 Elm Row,Soup,2026-12-22',
  );

  expect(places).toMatchObject([
    { address: '4 Elm Row', note: 'Soup', visitDates: ['2026-12-22'] },
  ]);
});

it('reads a quoted cell that follows a space', async () => {
  const { places } = await parseCsv('name, lat, lng, address, note\nSur, 1, 2, "4 Elm Row, Leith"');

  expect(places).toMatchObject([{ address: '4 Elm Row, Leith', note: null }]);
});

it('keeps the quotes of a cell that only starts with a quotation', async () => {
  const { places } = await parseCsv('name, lat, lng, note\nSur, 1, 2, "Best" soup');

  expect(places).toMatchObject([{ note: '"Best" soup' }]);
});

it('lists the unknown columns that hold values', async () => {
  const { ignoredColumns } = await parseCsv('name,Visited,lat,lng,Price\nSur,2026-12-22,1,2,');

  expect(ignoredColumns).toEqual(['Visited']);
});

it('names the group of a Takeout list after its file', async () => {
  const text =
    'Title,Note,URL,Tags,Comment\nSur,,"https://www.google.com/maps/search/1.5,2.5",Hot,';

  const { places } = await parseFile('Want to go.csv', text);

  expect(places).toMatchObject([{ lat: 1.5, lng: 2.5, group: { name: 'Want to go' } }]);
});

it('treats group names that differ only in case as one group', async () => {
  const { groups } = await parseCsv(buildCsv('Sur,1,2,Lunch', 'Norte,3,4,LUNCH'));

  expect(groups).toMatchObject([{ name: 'Lunch' }]);
});

it.each([
  ['no coordinates anywhere', 'Sur,,', 'needsPosition'],
  ['the position 0,0', 'Sur,0,0', 'needsPosition'],
  ['one coordinate', 'Sur,48.85,', 'invalidPosition'],
  ['a latitude above 90', 'Sur,139.7,35.6', 'invalidPosition'],
  ['more cells than the header', 'Sur,48,85,2,35,Lunch,,Soup', 'extraCells'],
  ['unquoted decimal commas', 'Sur,48,85,2,35,', 'extraCells'],
])('lists a row with %s as skipped', async (_, row, reason) => {
  expect(await parseCsv(buildCsv(row))).toMatchObject({
    places: [],
    skippedRows: [{ name: 'Sur', reason, origin: { rowNumber: 2 } }],
  });
});

it('names the row of a quote that is never closed', async () => {
  const text = buildCsv('Sur,1,2', '"Norte,3,4', 'Este,5,6');

  await expect(parseCsv(text)).rejects.toHaveProperty('problem', {
    code: 'unbalancedQuote',
    rowNumber: 3,
  });
});

it('refuses a table without a header', async () => {
  await expect(parseCsv('Sur,1,2')).rejects.toHaveProperty('problem.code', 'missingColumns');
});
