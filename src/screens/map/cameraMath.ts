import type { Camera, Coordinates } from '../../domain/geo';
import {
  getCoordinatesAtOffset,
  getScreenOffset,
  MIN_ZOOM,
  type ViewSize,
} from '../../map/projection';

export const STREET_ZOOM = 15;

/** Further out than this, a position cannot be told from the rest of its city. */
export const MIN_CITY_ZOOM = 11;

const BUILDING_ZOOM = 16;
const ADJUSTMENT_ZOOM_STEP = 2;

const WORLD_VIEW_LATITUDE = 15;
const MINUTES_PER_LONGITUDE_DEGREE = 4;
const MAX_LONGITUDE = 180;

/** The area that the controls leave free on the smallest phone, in points. */
const FIT_SIZE = { width: 240, height: 190 };
const CITY_RADIUS_DEGREES = 0.3;

const MIN_PAN_POINTS = 32;
const MIN_ZOOM_CHANGE = 0.25;

function getRange(values: number[]): [min: number, max: number] {
  return [
    values.reduce((first, second) => Math.min(first, second)),
    values.reduce((first, second) => Math.max(first, second)),
  ];
}

/** Shows the user's side of the world without reading their location. */
export function getTimeZoneCamera(utcOffsetMinutes: number): Camera {
  const lng = Math.min(utcOffsetMinutes / MINUTES_PER_LONGITUDE_DEGREE, MAX_LONGITUDE);

  return { lat: WORLD_VIEW_LATITUDE, lng, zoom: MIN_ZOOM };
}

/** Returns the closest camera, up to `maxZoom`, that shows every position within `size`. */
export function getEnclosingCamera(
  positions: readonly Coordinates[],
  size: ViewSize,
  maxZoom: number,
): Camera {
  // Offsets from one of the positions stay continuous across the antimeridian.
  const origin = { lat: 0, lng: positions[0]?.lng ?? 0, zoom: 0 };
  const offsets = positions.map((position) => getScreenOffset(origin, position));
  const [left, right] = getRange(offsets.map(({ x }) => x));
  const [top, bottom] = getRange(offsets.map(({ y }) => y));
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top));

  return {
    ...getCoordinatesAtOffset(origin, { x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: Math.min(Math.log2(scale), maxZoom),
  };
}

/** Fits the city of the median position, so that a few places abroad do not zoom out to the world. */
export function getFittingCamera(positions: readonly Coordinates[]): Camera | null {
  const sortedPositions = [...positions].sort((first, second) => first.lng - second.lng);
  const median = sortedPositions[Math.floor(positions.length / 2)];

  if (!median) {
    return null;
  }

  const cityPositions = positions.filter(
    ({ lat, lng }) => Math.hypot(lat - median.lat, lng - median.lng) <= CITY_RADIUS_DEGREES,
  );

  return getEnclosingCamera(cityPositions, FIT_SIZE, STREET_ZOOM);
}

/** Steps toward single buildings, but keeps enough of the view for the user to recognize it. */
export function getAdjustmentZoom(zoom: number): number {
  return Math.max(zoom, Math.min(zoom + ADJUSTMENT_ZOOM_STEP, BUILDING_ZOOM));
}

/** Ignores a change that is too small to show another area. */
export function hasCameraMoved(from: Camera, to: Camera): boolean {
  const offset = getScreenOffset(from, to);

  return (
    Math.hypot(offset.x, offset.y) >= MIN_PAN_POINTS ||
    Math.abs(to.zoom - from.zoom) >= MIN_ZOOM_CHANGE
  );
}
