import { buildGpx, parseFile } from '../../../test/support/importFiles';

const parseGpx = (children: string) => parseFile('favorites.gpx', buildGpx(children));

it('reads an OsmAnd favorite', async () => {
  const { places } = await parseGpx(`
    <wpt lat="59.33" lon="18.07">
      <name>Söder</name><desc>Buns</desc><type>Fika</type><time>2026-03-01T09:00:00Z</time>
      <extensions><osmand:address>4 Elm Row</osmand:address></extensions>
    </wpt>`);

  expect(places).toMatchObject([
    {
      name: 'Söder',
      lat: 59.33,
      lng: 18.07,
      note: 'Buns',
      address: '4 Elm Row',
      group: { name: 'Fika' },
      visitDates: [],
    },
  ]);
});

it('converts a description in HTML to plain text', async () => {
  const { places } = await parseGpx('<wpt lat="1" lon="2"><desc>Buns&lt;br&gt;Cash</desc></wpt>');

  expect(places).toMatchObject([{ note: 'Buns\nCash' }]);
});

it('reads decimal commas', async () => {
  const { places } = await parseGpx('<wpt lat="59,33" lon="18,07"><name>Söder</name></wpt>');

  expect(places).toMatchObject([{ lat: 59.33, lng: 18.07 }]);
});

it('lists a waypoint without coordinates as needing a position', async () => {
  const { skippedRows } = await parseGpx('<wpt><name>Söder</name></wpt>');

  expect(skippedRows).toMatchObject([{ name: 'Söder', reason: 'needsPosition' }]);
});

it('lists a track as skipped', async () => {
  const points = '<trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/>';

  const { skippedRows } = await parseGpx(`<trk><name>Run</name><trkseg>${points}</trkseg></trk>`);

  expect(skippedRows).toMatchObject([{ name: 'Run', reason: 'notAPoint' }]);
});
