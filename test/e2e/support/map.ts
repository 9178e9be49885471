/** Pins are drawn on a canvas. These helpers ask the map where they are, then use the real mouse and pixels. */
import { expect, type Page } from '@playwright/test';
import Color from 'color';

import type { Camera } from '../../../src/domain/geo';
import { formatPinLabel } from '../../../src/map/features';
import { getHeadHeight } from '../../../src/map/handleMapPress';
import { PRESSABLE_LAYER_IDS } from '../../../src/map/layers/mapLayers';

/** From the center of a pin's head to a pixel beside its star or day count, or on a cluster's ring. */
const COLOR_SAMPLE_OFFSETS = {
  neverVisited: { x: -10, y: -10 },
  due: { x: 0, y: -10 },
  notYet: { x: 0, y: -9 },
  cluster: { x: -18.3, y: 0 },
};

export interface Pin {
  /** A place's or search marker's name, or `Cluster of <count>`. */
  name: string;
  kind: 'neverVisited' | 'due' | 'notYet' | 'cluster' | 'searchMarker';
  /** The center of the pin's head, relative to the canvas. */
  x: number;
  y: number;
}

function getCanvas(page: Page) {
  return page.locator('.maplibregl-canvas');
}

/** Waits until the camera rests and everything is drawn. */
export async function waitForMap(page: Page) {
  await page.waitForFunction(
    (layerId) => {
      const map = window.previewMap;

      return map?.getLayer(layerId) !== undefined && map.loaded() && !map.isMoving();
    },
    PRESSABLE_LAYER_IDS[0],
    { timeout: 60_000 },
  );
}

/** Returns the pins in view, including those under a sheet or a card. */
export async function listPins(page: Page): Promise<Pin[]> {
  await waitForMap(page);
  const features = await page.evaluate(
    (layers) =>
      window.previewMap.queryRenderedFeatures({ layers }).map(({ geometry, properties }) => ({
        properties,
        point: window.previewMap.project(geometry.coordinates),
      })),
    PRESSABLE_LAYER_IDS,
  );

  return features.map((feature) => ({
    name: feature.properties.label ?? `Cluster of ${feature.properties.point_count}`,
    kind: feature.properties.kind ?? 'cluster',
    x: feature.point.x,
    y: feature.point.y - getHeadHeight(feature),
  }));
}

/** Waits for the pin to appear. */
export async function findPin(page: Page, name: string) {
  const label = formatPinLabel(name);
  let pins: Pin[] = [];

  await expect(async () => {
    pins = await listPins(page);
    expect(pins.map((pin) => pin.name)).toContain(label);
  }).toPass({ timeout: 60_000 });

  return pins.find((pin) => pin.name === label)!;
}

/** Fails if a sheet or a card covers the pin. */
export async function tapPin(page: Page, name: string) {
  await tapMap(page, await findPin(page, name));
}

export async function tapMap(page: Page, { x, y } = { x: 195, y: 320 }) {
  await waitForMap(page);
  await getCanvas(page).click({ position: { x, y } });
}

export async function longPressMap(page: Page, { x, y } = { x: 195, y: 320 }) {
  await waitForMap(page);
  await getCanvas(page).click({ position: { x, y }, delay: 1000 });
}

/** Returns the drawn color as `#RRGGBB`. Use it in `expect.poll` after a change. */
export async function getPinColor(page: Page, name: string) {
  const pin = await findPin(page, name);
  const offset = COLOR_SAMPLE_OFFSETS[pin.kind];
  const channels = await page.evaluate(
    ({ x, y }) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');

      // WebGL discards a frame once it is displayed.
      window.previewMap.redraw();
      context.drawImage(
        window.previewMap.getCanvas(),
        -Math.floor(x * devicePixelRatio),
        -Math.floor(y * devicePixelRatio),
      );

      return Array.from(context.getImageData(0, 0, 1, 1).data.slice(0, 3));
    },
    { x: pin.x + offset.x, y: pin.y + offset.y },
  );

  return Color.rgb(channels).hex();
}

/** Moves the camera without a gesture, to arrange a test. */
export async function setMapCamera(page: Page, camera: Camera) {
  await waitForMap(page);
  await page.evaluate(
    ({ zoom, ...center }) => void window.previewMap.jumpTo({ center, zoom }),
    camera,
  );
  await waitForMap(page);
}
