import { NativeModules } from 'react-native';

import {
  advanceTimers,
  emitMapChange,
  emitMapEvent,
  INITIAL_CAMERA,
  renderLoadedMapboxMap,
  renderMapboxMap,
} from '../../../test/support/renderMapboxMap';
import { CAMERA_DEBOUNCE_MS } from './createMapboxMapView';

function emitCamera(center: number[], zoom: number) {
  return emitMapEvent('onCameraChanged', { properties: { center, zoom } });
}

function getLastCameraStop() {
  return NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1];
}

it('reports only the camera at which a gesture ends', async () => {
  const { onCameraChange } = await renderLoadedMapboxMap();

  await emitCamera([1, 40], 10);
  await emitCamera([2, 48], 11);
  await advanceTimers(CAMERA_DEBOUNCE_MS);

  expect(onCameraChange.mock.calls).toEqual([[{ lat: 48, lng: 2, zoom: 11 }]]);
});

it("ignores the native view's default camera", async () => {
  const { handle } = await renderMapboxMap();

  await emitCamera([0, 0], 0);

  expect(await handle.getCamera()).toEqual(INITIAL_CAMERA);
});

it('wraps the longitude after a pan across the antimeridian', async () => {
  const { handle } = await renderLoadedMapboxMap();

  await emitCamera([181, -17], 8);

  expect(await handle.getCamera()).toEqual({ lat: -17, lng: -179, zoom: 8 });
});

it('returns the bounds of the laid-out view', async () => {
  const { handle } = await renderLoadedMapboxMap({ initialCamera: { lat: 0, lng: 0, zoom: 1 } });

  expect(await handle.getVisibleBounds()).toMatchObject({ west: -70.3125, east: 70.3125 });
});

it('animates a move', async () => {
  const { handle } = await renderLoadedMapboxMap();

  handle.moveCamera({ lat: 0, lng: 2, zoom: 16 });

  expect(getLastCameraStop()).toMatchObject({
    centerCoordinate: expect.stringContaining('[2,0]'),
    zoom: 16,
    mode: 'Ease',
  });
});

it('applies a move requested before the style has loaded', async () => {
  const { handle } = await renderMapboxMap();
  handle.moveCamera({ lat: 0, lng: 2, zoom: 16 });

  await emitMapChange('DidFinishLoadingStyle');

  expect(getLastCameraStop()).toMatchObject({
    centerCoordinate: expect.stringContaining('[2,0]'),
    zoom: 16,
  });
});
