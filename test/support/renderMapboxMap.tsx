/** Renders the real @rnmapbox/maps components over its mocked native modules. */
import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../src/contexts/ThemeContext';
import { createMapboxMapView } from '../../src/platform/mapbox/createMapboxMapView';
import type { MapViewHandle, MapViewProps } from '../../src/services/MapView';
import { TEST_POSITION } from './builders';

export const INITIAL_CAMERA = { ...TEST_POSITION, zoom: 14 };
export const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

// The library's mock lacks two of the native module's event types.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});

// Native methods address a view by its tag, which the test renderer does not assign.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

export function listNativeProps(type: string | RegExp) {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.type.match(type) !== null,
  ).map(({ props }) => props);
}

export function getNativeMapProps() {
  return listNativeProps('RNMBXMapView')[0];
}

export async function emitMapEvent(propName: string, payload: object, type = '') {
  await act(async () =>
    getNativeMapProps()[propName]({ nativeEvent: { type, payload: JSON.stringify(payload) } }),
  );
}

export function emitMapChange(type: 'DidFinishLoadingStyle' | 'MapLoadingError') {
  return emitMapEvent('onMapChange', {}, type);
}

/** Android returns GeoJSON as a string, and iOS as an object. */
export function toNativeCollection(features: object[]) {
  const collection = { type: 'FeatureCollection', features };

  return { data: Platform.OS === 'android' ? JSON.stringify(collection) : collection };
}

/** The library mounts its native view after the first layout. */
export async function layOutMap() {
  await act(async () => {
    for (const view of screen.UNSAFE_root.findAllByType('View')) {
      fireEvent(view, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
    }
  });
}

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderMapboxMap({
  accessToken = 'test-token',
  ...overrides
}: Partial<MapViewProps> & { accessToken?: string } = {}) {
  const MapView = createMapboxMapView(accessToken);
  const ref = createRef<MapViewHandle>();
  const props = {
    initialCamera: INITIAL_CAMERA,
    places: [],
    selectedPlace: null,
    draftPin: null,
    searchMarkers: [],
    userPosition: null,
    bottomInset: 0,
    onMapPress: jest.fn(),
    onMapLongPress: jest.fn(),
    onPlacesPress: jest.fn(),
    onSearchMarkerPress: jest.fn(),
    onCameraChange: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };

  render(<MapView ref={ref} {...props} />, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <ThemeProvider>{children}</ThemeProvider>
      </SafeAreaInsetsContext>
    ),
  });
  await advanceTimers(0);
  await layOutMap();

  return {
    ...props,
    handle: ref.current!,
    setProps: (changes: Partial<MapViewProps>) =>
      screen.rerender(<MapView ref={ref} {...props} {...changes} />),
  };
}

export async function renderLoadedMapboxMap(overrides: Partial<MapViewProps> = {}) {
  const map = await renderMapboxMap(overrides);
  await emitMapChange('DidFinishLoadingStyle');

  return map;
}
