import { buildPlaceStatus, TEST_POSITION } from '../../test/support/builders';
import { buildOverlayCollection, buildPlaceCollection, formatPinLabel } from './features';

const NO_OVERLAYS = { selectedPlace: null, draftPin: null, searchMarkers: [], userPosition: null };

function getSerializedProperties(dueRatio: number) {
  const collection = buildPlaceCollection([buildPlaceStatus({ dueRatio })]);

  return JSON.parse(JSON.stringify(collection)).features[0].properties;
}

describe('buildPlaceCollection', () => {
  it('ranks a never-visited place above the most overdue one after serialization', () => {
    expect(getSerializedProperties(Infinity).dueRatio).toBeGreaterThan(
      getSerializedProperties(500).dueRatio,
    );
  });

  it.each([
    [0, '0'],
    [99.9, '999'],
    [110, '3y'],
  ])('labels ratio %d of a 10-day interval "%s"', (dueRatio, expected) => {
    expect(getSerializedProperties(dueRatio).dayCount).toBe(expected);
  });

  it('leaves out the selected place', () => {
    const [selected, other] = [buildPlaceStatus(), buildPlaceStatus()];

    const { features } = buildPlaceCollection([selected, other], selected.place.id);

    expect(features).toMatchObject([{ properties: { placeId: other.place.id } }]);
  });

  it('reuses the feature of an unchanged status', () => {
    const status = buildPlaceStatus();

    expect(buildPlaceCollection([status]).features[0]).toBe(
      buildPlaceCollection([status]).features[0],
    );
  });

  it('rebuilds the feature of a place whose status has changed', () => {
    const neverVisited = buildPlaceStatus();
    buildPlaceCollection([neverVisited]);

    const { features } = buildPlaceCollection([
      buildPlaceStatus({ place: neverVisited.place, dueRatio: 0 }),
    ]);

    expect(features[0].properties.kind).toBe('notYet');
  });
});

describe('buildOverlayCollection', () => {
  it('contains the selected place, the draft pin and the position', () => {
    const { features } = buildOverlayCollection({
      ...NO_OVERLAYS,
      selectedPlace: buildPlaceStatus({ dueRatio: 2 }),
      draftPin: TEST_POSITION,
      userPosition: { ...TEST_POSITION, isStale: true },
    });

    expect(features.map(({ properties }) => properties.kind)).toEqual([
      'due',
      'draft',
      'userPosition',
    ]);
  });

  it('gives a search marker the image of its category', () => {
    const searchMarkers = [
      { ...TEST_POSITION, providerId: 'p_1', name: 'Grano', category: 'fast_food' },
    ];

    const { features } = buildOverlayCollection({ ...NO_OVERLAYS, searchMarkers });

    expect(features).toMatchObject([{ properties: { image: 'search-fast-food' } }]);
  });
});

describe('formatPinLabel', () => {
  it('shortens a long name without splitting a surrogate pair', () => {
    expect(formatPinLabel(`a${'🍜'.repeat(40)}`)).toBe(`a${'🍜'.repeat(27)}…`);
  });

  it('counts code points', () => {
    expect(formatPinLabel('🍜'.repeat(28))).toBe('🍜'.repeat(28));
  });
});
