import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { FakeApi } from '../../dev/fake-api/FakeApi';
import { loadStandaloneStore } from '../../dev/loadStandaloneStore';
import type { Services } from '../../src/services/Services';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { TEST_POSITION } from './builders';
import { advanceTime, renderApp } from './renderApp';

export const TEST_CAMERA = { ...TEST_POSITION, zoom: 14 };

/** Renders the app at `TEST_CAMERA`. Each item of `responseDelays` delays one request, in order. */
export async function renderMap({
  settings,
  services,
  responseDelays = [],
  ...seed
}: Parameters<typeof renderApp>[0] & { responseDelays?: number[] } = {}) {
  const api = new FakeApi();
  const network = new FakeNetwork();
  const { baseUrl, adapter: sendRequest } = api.createConnection();
  const remainingDelays = [...responseDelays];

  async function sendDelayedRequest(config) {
    if (remainingDelays.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, remainingDelays.shift()));
    }

    return sendRequest(config);
  }

  async function setOnline(isOnline: boolean) {
    api.availability = isOnline ? 'online' : 'offline';
    await act(async () => network.setConnected(isOnline));
  }

  const app = await renderApp({
    ...seed,
    settings: { lastCamera: TEST_CAMERA, ...settings },
    services: { api: { baseUrl, adapter: sendDelayedRequest }, network, ...services },
  });

  return { ...app, api, setOnline };
}

export async function panMap({ lat, lng, zoom = TEST_CAMERA.zoom }) {
  fireEvent(await screen.findByLabelText('Map surface'), 'pan', { lat, lng, zoom });
}

export async function tapMap() {
  await userEvent.press(await screen.findByLabelText('Map surface'));
}

export async function tapMapAt(position) {
  await panMap(position);
  await tapMap();
}

export function getCamera() {
  return screen.getByLabelText('Map surface', { includeHiddenElements: true }).props.camera;
}

/** Returns the sorted names of the pins, or of the search markers. */
export function listPinNames(kind: 'Pin' | 'Marker' = 'Pin') {
  const prefix = new RegExp(`^${kind}: `);

  return screen
    .queryAllByLabelText(prefix, { includeHiddenElements: true })
    .map((pin) => pin.props.accessibilityLabel.replace(prefix, ''))
    .sort();
}

/** Replaces the text of a field. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Returns the places that a relaunch would load. */
export async function readStoredPlaces({ storage }: Services) {
  await advanceTime(0);
  const { entries } = (await loadStandaloneStore(storage)).getState();

  return Array.from(entries.values(), ({ place }) => place);
}
