import { Map as MapLibreMap } from 'maplibre-gl';

import type { Camera } from '../../../src/domain/geo';
import { MAP_IMAGE_NAMES } from '../../../src/map/pinImages';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/map/projection';
import { IMAGES_PATH } from './previewAssets';

const IMAGE_PIXEL_RATIO = 2;

declare global {
  interface Window {
    /** Lets browser tests locate pins, which have no DOM elements. */
    previewMap?: MapLibreMap;
  }
}

/** Returns a map with an empty style. */
export function createPreviewMap(container: HTMLElement, { lat, lng, zoom }: Camera): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    center: [lng, lat],
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    // Every frame of a fade is expensive in software WebGL.
    fadeDuration: 0,
  });

  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  window.previewMap = map;

  return map;
}

export async function loadPinImages(map: MapLibreMap): Promise<void> {
  await Promise.all(
    MAP_IMAGE_NAMES.map(async (name) => {
      const { data } = await map.loadImage(`/${IMAGES_PATH}/${name}@${IMAGE_PIXEL_RATIO}x.png`);

      map.addImage(name, data, { pixelRatio: IMAGE_PIXEL_RATIO });
    }),
  );
}
