import { NativeModules, Platform } from 'react-native';

import { buildPlaceStatus, TEST_POSITION } from '../../../test/support/builders';
import {
  getNativeMapProps,
  listNativeProps,
  renderLoadedMapboxMap,
  renderMapboxMap,
  SAFE_AREA_INSETS,
} from '../../../test/support/renderMapboxMap';
import { PLACE_SOURCES } from '../../map/sources';

const { RNMBXModule, RNMBXLocationModule } = NativeModules;

describe('privacy', () => {
  it('turns telemetry off', async () => {
    await renderMapboxMap();

    expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it('creates no native view until the token is set', async () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => undefined));

    await renderMapboxMap();

    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(getNativeMapProps()).toBeUndefined();
  });

  it("shows the user's position without starting Mapbox's location provider", async () => {
    await renderLoadedMapboxMap({ userPosition: { ...TEST_POSITION, isStale: false } });

    expect(listNativeProps('ShapeSource')).toContainEqual(
      expect.objectContaining({ shape: expect.stringContaining('userPosition') }),
    );
    expect(RNMBXLocationModule.start).not.toHaveBeenCalled();
    expect(listNativeProps('Location')).toEqual([]);
  });
});

describe('native view', () => {
  it('is flat and faces north', async () => {
    await renderMapboxMap();

    expect(getNativeMapProps()).toMatchObject({
      projection: 'mercator',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it.each(['logo', 'attribution'])('shows the %s just above bottomInset', async (ornament) => {
    const nativeInset = Platform.OS === 'ios' ? SAFE_AREA_INSETS.bottom : 0;

    await renderMapboxMap({ bottomInset: 200 });

    expect(getNativeMapProps()[`${ornament}Enabled`]).toBe(true);
    expect(getNativeMapProps()[`${ornament}Position`].bottom + nativeInset).toBe(204);
  });
});

describe('pins', () => {
  it('sends the places to a clustered source', async () => {
    const status = buildPlaceStatus();

    await renderMapboxMap({ places: [status] });

    const source = listNativeProps('ShapeSource').find(({ id }) => id === PLACE_SOURCES.pins);
    expect(source).toMatchObject({ cluster: 1, shape: expect.stringContaining(status.place.id) });
  });

  it('mounts exactly the sources that the layers use', async () => {
    await renderMapboxMap();

    expect(new Set(listNativeProps(/Layer$/).map(({ sourceID }) => sourceID))).toEqual(
      new Set(listNativeProps('ShapeSource').map(({ id }) => id)),
    );
  });

  it('does not serialize the places again when the draft pin moves', async () => {
    const status = buildPlaceStatus();
    const { setProps } = await renderLoadedMapboxMap({ places: [status] });
    const stringify = jest.spyOn(JSON, 'stringify');

    setProps({ draftPin: TEST_POSITION });

    const serialized = stringify.mock.results.map(({ value }) => value).join();
    stringify.mockRestore();
    expect(serialized).toContain('draft');
    expect(serialized).not.toContain(status.place.id);
  });
});
