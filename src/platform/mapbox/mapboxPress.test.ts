import { NativeModules } from 'react-native';

import { buildPlaceStatus, TEST_POSITION } from '../../../test/support/builders';
import {
  emitMapEvent,
  renderLoadedMapboxMap,
  toNativeCollection,
} from '../../../test/support/renderMapboxMap';
import { buildPlaceCollection } from '../../map/features';
import { PRESSABLE_LAYER_IDS } from '../../map/layers/mapLayers';
import { MAX_ZOOM } from '../../map/projection';

const { queryRenderedFeaturesInRect } = NativeModules.RNMBXMapViewModule;
const { getClusterExpansionZoom, getClusterLeaves } = NativeModules.RNMBXShapeSourceModule;

const places = [buildPlaceStatus(), buildPlaceStatus()];
const { features } = buildPlaceCollection(places);

function emitPress(propName: string, coordinates = [TEST_POSITION.lng, TEST_POSITION.lat]) {
  return emitMapEvent(propName, {
    geometry: { coordinates },
    properties: { screenPointX: 100, screenPointY: 300 },
  });
}

function mockCluster(expansionZoom: number) {
  const cluster = { ...features[0], properties: { cluster_id: 7, point_count: 2 } };

  queryRenderedFeaturesInRect.mockResolvedValue(toNativeCollection([cluster]));
  getClusterExpansionZoom.mockResolvedValue({ data: expansionZoom });
  getClusterLeaves.mockResolvedValue(toNativeCollection(features));
}

beforeEach(() => {
  queryRenderedFeaturesInRect.mockResolvedValue(toNativeCollection([]));
});

it('queries the pin layers in a top, left, bottom, right box around the tap', async () => {
  await renderLoadedMapboxMap();

  await emitPress('onPress');

  expect(queryRenderedFeaturesInRect).toHaveBeenCalledWith(
    expect.anything(),
    [292, 92, 308, 108],
    [],
    PRESSABLE_LAYER_IDS,
  );
});

it.each([
  ['onPress', 'onMapPress'],
  ['onLongPress', 'onMapLongPress'],
])('passes %s on the empty map to %s with a wrapped longitude', async (nativeEvent, callback) => {
  const map = await renderLoadedMapboxMap();

  await emitPress(nativeEvent, [-181, 10]);

  expect(map[callback]).toHaveBeenCalledWith({ lat: 10, lng: 179 });
});

it('reports the place under a tap', async () => {
  const { onPlacesPress } = await renderLoadedMapboxMap({ places });
  queryRenderedFeaturesInRect.mockResolvedValue(toNativeCollection([features[0]]));

  await emitPress('onPress');

  expect(onPlacesPress).toHaveBeenCalledWith([places[0].place.id]);
});

it('zooms in on a cluster that can split', async () => {
  await renderLoadedMapboxMap({ places });
  mockCluster(16);

  await emitPress('onPress');

  expect(NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1].zoom).toBe(16.5);
});

it('reports every place of a cluster that cannot split', async () => {
  const { onPlacesPress } = await renderLoadedMapboxMap({ places });
  mockCluster(MAX_ZOOM + 1);

  await emitPress('onPress');

  expect(onPlacesPress).toHaveBeenCalledWith(places.map(({ place }) => place.id));
});
