import { buildPlace, buildPlaceStatus, TEST_POSITION } from '../../test/support/builders';
import { buildPlaceCollection } from './features';
import { handleMapPress } from './handleMapPress';
import { getCoordinatesAtOffset, MAX_ZOOM } from './projection';

const CAMERA = { ...TEST_POSITION, zoom: 14 };

function buildPlaceFeature(place: object, dueRatio = Infinity) {
  return buildPlaceCollection([buildPlaceStatus({ dueRatio, place: buildPlace(place) })])
    .features[0];
}

function buildCluster(pointCount: number) {
  return { ...buildPlaceFeature({}), properties: { cluster_id: 1, point_count: pointCount } };
}

async function pressCenter({ hits, expansionZoom = 15, leaves = [] }) {
  const engine = {
    getCamera: () => CAMERA,
    animateCamera: jest.fn(),
    queryFeatures: async () => hits,
    getClusterExpansionZoom: async () => expansionZoom,
    getClusterLeaves: async (_cluster, limit) => leaves.slice(0, limit),
  };
  const callbacks = {
    onMapPress: jest.fn(),
    onPlacesPress: jest.fn(),
    onSearchMarkerPress: jest.fn(),
  };

  await handleMapPress(
    engine,
    { coordinates: TEST_POSITION, point: { x: 200, y: 400 } },
    callbacks,
  );

  return { ...engine, ...callbacks };
}

it('does not report a tap on a pin as a tap on the map', async () => {
  const { onMapPress } = await pressCenter({ hits: [buildPlaceFeature({})] });

  expect(onMapPress).not.toHaveBeenCalled();
});

it('picks the pin whose head is nearest to the tap', async () => {
  const disc = buildPlaceFeature(
    { id: 'disc', ...getCoordinatesAtOffset(CAMERA, { x: 0, y: -15 }) },
    0,
  );
  const pin = buildPlaceFeature({ id: 'pin', ...getCoordinatesAtOffset(CAMERA, { x: 0, y: 30 }) });

  const { onPlacesPress } = await pressCenter({ hits: [disc, pin] });

  expect(onPlacesPress).toHaveBeenCalledWith(['pin']);
});

it('reports a search marker by its providerId', async () => {
  const marker = {
    ...buildPlaceFeature({}),
    properties: { kind: 'searchMarker', providerId: 'p_18' },
  };

  const { onSearchMarkerPress } = await pressCenter({ hits: [marker] });

  expect(onSearchMarkerPress).toHaveBeenCalledWith('p_18');
});

it("centers an expanding cluster on its places' exact coordinates", async () => {
  const leaves = [buildPlaceFeature({ lat: 10, lng: 20 }), buildPlaceFeature({ lat: 12, lng: 22 })];

  const { animateCamera } = await pressCenter({ hits: [buildCluster(2)], leaves });

  expect(animateCamera).toHaveBeenCalledWith({ lat: expect.closeTo(11), lng: 21, zoom: 15.5 });
});

it('expands a cluster that splits only at the maximum zoom', async () => {
  const leaves = [buildPlaceFeature({}), buildPlaceFeature({})];

  const { animateCamera } = await pressCenter({
    hits: [buildCluster(2)],
    leaves,
    expansionZoom: MAX_ZOOM,
  });

  expect(animateCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: MAX_ZOOM }));
});

it('lists all of 500 places at one coordinate', async () => {
  const leaves = Array.from({ length: 500 }, () => buildPlaceFeature({}));

  const { onPlacesPress } = await pressCenter({
    hits: [buildCluster(500)],
    leaves,
    expansionZoom: MAX_ZOOM + 1,
  });

  expect(onPlacesPress).toHaveBeenCalledWith(leaves.map(({ properties }) => properties.placeId));
});
