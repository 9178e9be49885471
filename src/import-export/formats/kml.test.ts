import { buildKml, buildPlacemark, buildZip, parseFile } from '../../../test/support/importFiles';

const parseKml = (children: string) => parseFile('map.kml', buildKml(children));

it('groups a placemark by its folder, or else by the document', async () => {
  const { places } = await parseKml(
    `<Folder><name>Pizza</name>${buildPlacemark('Sur')}</Folder>${buildPlacemark('Norte')}`,
  );

  expect(places).toMatchObject([
    { name: 'Sur', lat: 45.46, lng: 9.19, group: { name: 'Pizza' } },
    { name: 'Norte', group: { name: 'Milan' } },
  ]);
});

it.each([
  ['CDATA', '<![CDATA[Caff&egrave; & cake<br><b>Under < 5</b>]]>'],
  ['escaped', 'Caffè &amp; cake&lt;br/&gt;Under &lt; 5'],
])('converts a description in %s HTML to plain text', async (_, description) => {
  const { places } = await parseKml(
    buildPlacemark('Sur', `<description>${description}</description>`),
  );

  expect(places[0].note).toBe('Caffè & cake\nUnder < 5');
});

it.each([
  ['only an address', '<address>4 Elm Row</address>', 'needsPosition'],
  ['a line', '<LineString><coordinates>1,2 3,4</coordinates></LineString>', 'notAPoint'],
  ['decimal commas', '<Point><coordinates>9,19,45,46</coordinates></Point>', 'needsPosition'],
])('lists a placemark with %s as skipped', async (_, children, reason) => {
  const { skippedRows } = await parseKml(`<Placemark><name>Sur</name>${children}</Placemark>`);

  expect(skippedRows).toMatchObject([{ name: 'Sur', reason }]);
});

it('keeps the angle brackets and blank lines of a plain description', async () => {
  const description = '<description>Soup\n\n&lt;cash only&gt;</description>';

  const { places } = await parseKml(buildPlacemark('Sur', description));

  expect(places[0].note).toBe('Soup\n\n<cash only>');
});

it('reads the last visit from a column of a My Maps layer', async () => {
  const data = '<Data name="Last visit"><value>22/12/2026</value></Data>';

  const { places } = await parseKml(buildPlacemark('Sur', `<ExtendedData>${data}</ExtendedData>`));

  expect(places).toMatchObject([{ visitDates: ['2026-12-22'] }]);
});

it('accepts an element whose gx prefix is not declared', async () => {
  const { places } = await parseKml(buildPlacemark('Sur', '<gx:drawOrder>1</gx:drawOrder>'));

  expect(places).toMatchObject([{ name: 'Sur' }]);
});

it('refuses a KMZ that holds only a network link', async () => {
  const kml = buildKml('<NetworkLink><Link><href>other.kml</href></Link></NetworkLink>');

  const result = parseFile('map.kmz', buildZip({ 'doc.kml': kml }));

  await expect(result).rejects.toHaveProperty('problem.code', 'networkLink');
});

it('refuses deep nesting', async () => {
  const result = parseKml('<Folder id="/>">'.repeat(100_000));

  await expect(result).rejects.toHaveProperty('problem.code', 'tooDeep');
});

it('refuses many elements inside nested placemarks', async () => {
  const result = parseKml('<Placemark>'.repeat(30) + '<a/>'.repeat(200_000));

  await expect(result).rejects.toHaveProperty('problem.code', 'tooDeep');
});

it('does not count the tags of a description as nesting', async () => {
  const description = `<description><![CDATA[${'Soup<br>'.repeat(100)}]]></description>`;

  const { places } = await parseKml(buildPlacemark('Sur', description));

  expect(places).toHaveLength(1);
});

it('does not expand an entity that the file declares', async () => {
  const text = `<!DOCTYPE kml [<!ENTITY big "text">]><kml>${buildPlacemark('&big;')}</kml>`;

  await expect(parseFile('map.kml', text)).rejects.toHaveProperty('problem.code', 'damaged');
});
