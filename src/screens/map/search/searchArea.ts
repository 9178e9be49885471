import type { Bounds, Camera, Coordinates } from '../../../domain/geo';
import { isInBounds } from '../../../domain/isInBounds';
import {
  getCoordinatesAtOffset,
  getTargetCamera,
  getViewBounds,
  type ViewSize,
} from '../../../map/projection';
import { getEnclosingCamera } from '../cameraMath';

/** Keeps a marker and its label off the edges of the viewport, in points. */
const MARKER_MARGIN = 40;

/** The part of the map between the search header and the results panel. */
export interface Viewport extends ViewSize {
  /** How many points its center lies above the center of the map. */
  offsetY: number;
}

export interface SearchArea {
  center: Coordinates;
  bounds: Bounds;
}

export function getViewportArea(camera: Camera, viewport: Viewport): SearchArea {
  const center = getCoordinatesAtOffset(camera, { x: 0, y: -viewport.offsetY });

  return { center, bounds: getViewBounds({ ...center, zoom: camera.zoom }, viewport) };
}

/** Returns a camera that shows every position in `viewport`, or null when `camera` already does. */
export function getRevealingCamera(
  positions: Coordinates[],
  camera: Camera,
  viewport: Viewport,
): Camera | null {
  const { bounds } = getViewportArea(camera, viewport);

  if (positions.every((position) => isInBounds(position, bounds))) {
    return null;
  }

  const size = {
    width: viewport.width - 2 * MARKER_MARGIN,
    height: viewport.height - 2 * MARKER_MARGIN,
  };
  const target = getEnclosingCamera(positions, size, camera.zoom);

  return getTargetCamera({ ...target, offsetY: viewport.offsetY }, camera.zoom);
}
