import axios from 'axios';
import { NativeModules, useColorScheme } from 'react-native';

import {
  advanceTimers,
  emitMapChange,
  emitMapEvent,
  getNativeMapProps,
  layOutMap,
  listNativeProps,
  renderLoadedMapboxMap,
  renderMapboxMap,
} from '../../../test/support/renderMapboxMap';
import { buildGridStyle } from '../../map/gridStyle';
import { PRESSABLE_LAYER_IDS } from '../../map/layers/mapLayers';
import { lightTheme } from '../../styles/themes';
import { STYLE_LOAD_TIMEOUT_MS } from './MapboxSurface';
import { STYLE_RETRY_INTERVAL_MS } from './useBaseStyle';

const LIGHT_STYLE = 'mapbox://styles/mapbox/light-v11';
const GRID_STYLE = JSON.stringify(buildGridStyle(lightTheme));

const requestStyle = jest.spyOn(axios, 'get');

async function failStyleLoad() {
  await emitMapChange('MapLoadingError');
  await layOutMap();
}

async function runRetry() {
  await advanceTimers(STYLE_RETRY_INTERVAL_MS);
  await layOutMap();
}

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('light');
  requestStyle.mockRejectedValue(new Error('Network Error'));
});

it.each(['light', 'dark'] as const)('loads the %s style in that theme', async (colorScheme) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  await renderMapboxMap();

  expect(getNativeMapProps().styleURL).toBe(`mapbox://styles/mapbox/${colorScheme}-v11`);
});

describe('with a loaded style', () => {
  it('keeps it when a tile fails', async () => {
    await renderLoadedMapboxMap();

    await emitMapChange('MapLoadingError');

    expect(getNativeMapProps().styleURL).toBe(LIGHT_STYLE);
  });

  it('keeps it after the load timeout', async () => {
    await renderLoadedMapboxMap();

    await advanceTimers(STYLE_LOAD_TIMEOUT_MS);

    expect(getNativeMapProps().styleURL).toBe(LIGHT_STYLE);
  });
});

describe('without an access token', () => {
  it('shows and reports the grid', async () => {
    const { onUnavailable } = await renderMapboxMap({ accessToken: '' });

    expect(getNativeMapProps().styleURL).toBe(GRID_STYLE);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('does not give the native SDK a blank token', async () => {
    await renderMapboxMap({ accessToken: '' });

    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith(
      expect.stringMatching(/\S/),
    );
  });

  it('never requests the style', async () => {
    await renderMapboxMap({ accessToken: '' });

    await runRetry();

    expect(requestStyle).not.toHaveBeenCalled();
  });
});

describe('when the style cannot load', () => {
  it('shows the grid after an error', async () => {
    await renderMapboxMap();

    await failStyleLoad();

    expect(getNativeMapProps().styleURL).toBe(GRID_STYLE);
  });

  it('shows the grid after the timeout', async () => {
    await renderMapboxMap();

    await advanceTimers(STYLE_LOAD_TIMEOUT_MS);
    await layOutMap();

    expect(getNativeMapProps().styleURL).toBe(GRID_STYLE);
  });

  it('keeps every pressable layer', async () => {
    await renderMapboxMap();

    await failStyleLoad();

    expect(listNativeProps(/Layer$/).map(({ id }) => id)).toEqual(
      expect.arrayContaining(PRESSABLE_LAYER_IDS),
    );
  });

  it('has no layer that needs glyphs', async () => {
    await renderMapboxMap();

    await failStyleLoad();

    expect(listNativeProps(/Layer$/).filter(({ reactStyle }) => reactStyle.textField)).toEqual([]);
  });

  it('keeps the grid while the style is unreachable', async () => {
    await renderMapboxMap();
    await failStyleLoad();

    await runRetry();

    expect(getNativeMapProps().styleURL).toBe(GRID_STYLE);
  });
});

describe('when the style becomes reachable', () => {
  beforeEach(() => {
    requestStyle.mockResolvedValue({ status: 200 });
  });

  it('leaves the grid', async () => {
    await renderMapboxMap();
    await failStyleLoad();

    await runRetry();

    expect(getNativeMapProps().styleURL).toBe(LIGHT_STYLE);
  });

  it('keeps the camera that the grid had', async () => {
    await renderMapboxMap();
    await failStyleLoad();
    await emitMapChange('DidFinishLoadingStyle');
    await emitMapEvent('onCameraChanged', { properties: { center: [2, 48], zoom: 9 } });

    await runRetry();

    expect(listNativeProps('RNMBXCamera')[0].defaultStop).toEqual({
      centerCoordinate: expect.stringContaining('[2,48]'),
      zoom: 9,
    });
  });

  it('does not report a second failure', async () => {
    const { onUnavailable } = await renderMapboxMap();
    await failStyleLoad();
    await runRetry();

    await failStyleLoad();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
