import { buildFeature, buildGeoJson, parseFile } from '../../../test/support/importFiles';

const parseFeatures = (...features: unknown[]) =>
  parseFile('Saved.json', buildGeoJson(...features));

it('puts a Mapstr place in the group of its first tag, with its comment as the note', async () => {
  const properties = {
    name: 'Sur',
    userComment: 'Ring first',
    tags: [{ name: 'Tapas' }, { name: 'Late' }],
  };

  const { places } = await parseFeatures(buildFeature([2.17, 41.38], properties));

  expect(places).toMatchObject([
    { lat: 41.38, lng: 2.17, note: 'Ring first', group: { name: 'Tapas' } },
  ]);
});

it.each([
  ['a line', { geometry: { type: 'LineString', coordinates: [] } }, 'notAPoint'],
  ['a feature without a geometry', { geometry: null, properties: null }, 'needsPosition'],
  ['a value that is not a feature', 7, 'unreadableRow'],
])('lists %s as skipped', async (_, feature, reason) => {
  const { skippedRows } = await parseFeatures(feature);

  expect(skippedRows).toMatchObject([{ reason }]);
});

it('takes the title when the name is empty', async () => {
  const { places } = await parseFeatures(buildFeature([2, 1], { name: null, title: 'Sur' }));

  expect(places).toMatchObject([{ name: 'Sur' }]);
});

it('reads a last visit property', async () => {
  const { places } = await parseFeatures(buildFeature([2, 1], { last_visit: '2026-12-22' }));

  expect(places).toMatchObject([{ visitDates: ['2026-12-22'] }]);
});

it('keeps the visits of a backup that another app saved again', async () => {
  const visits = ['2026-11-18', '2026-12-22'];

  const { places } = await parseFeatures(buildFeature([2, 1], { name: 'Sur', visits }));

  expect(places).toMatchObject([{ visitDates: visits }]);
});

it('does not count the brackets in a note as nesting', async () => {
  const note = `"${'['.repeat(100)}`;

  const { places } = await parseFeatures(buildFeature([2, 1], { name: 'Sur\\', note }));

  expect(places).toMatchObject([{ note }]);
});

describe('Google Takeout', () => {
  const savedPlace = buildFeature([-3.18, 55.95], {
    date: '2025-02-01T08:00:00Z',
    google_maps_url: 'http://maps.google.com/?cid=7',
    location: { name: 'Sur', address: '4 Elm Row' },
  });

  it('reads the name and address', async () => {
    const { places } = await parseFeatures(savedPlace);

    expect(places).toMatchObject([{ name: 'Sur', address: '4 Elm Row', lat: 55.95, lng: -3.18 }]);
  });

  it('reads the saved date, which is not a visit', async () => {
    const { places } = await parseFeatures(savedPlace);

    expect(places).toMatchObject([{ savedAt: Date.UTC(2025, 1, 1, 8), visitDates: [] }]);
  });

  it('lists a review as skipped', async () => {
    const properties = { ...savedPlace.properties, five_star_rating_published: 1 };

    const { skippedRows } = await parseFeatures({ ...savedPlace, properties });

    expect(skippedRows).toMatchObject([{ name: 'Sur', reason: 'review' }]);
  });

  it('reads the older shape', async () => {
    const feature = buildFeature([0, 0], {
      'Google Maps URL': 'http://maps.google.com/?cid=7',
      Title: 'Sur',
      Location: {
        Address: '4 Elm Row',
        'Geo Coordinates': { Latitude: '55.95', Longitude: '-3.18' },
      },
    });

    const { places } = await parseFeatures(feature);

    expect(places).toMatchObject([{ name: 'Sur', address: '4 Elm Row', lat: 55.95, lng: -3.18 }]);
  });

  it('places a point at 0,0 at the coordinates in its URL', async () => {
    const properties = {
      google_maps_url: 'http://maps.google.com/?q=42.3,-71.12',
      Comment: 'None',
    };

    const { places } = await parseFeatures(buildFeature([0, 0], properties));

    expect(places).toMatchObject([{ name: '42.3, -71.12', lat: 42.3, lng: -71.12, note: null }]);
  });

  it('names a place that needs a position after the query in its URL', async () => {
    const properties = { google_maps_url: 'http://maps.google.com/?q=Caf%C3%A9+Sur&ftid=0x5' };

    const { skippedRows } = await parseFeatures(buildFeature([0, 0], properties));

    expect(skippedRows).toMatchObject([{ name: 'Café Sur', reason: 'needsPosition' }]);
  });
});
