/** Web Mercator math for a map without rotation or pitch. */
import { RADIANS_PER_DEGREE, type Bounds, type Camera, type Coordinates } from '../domain/geo';
import type { CameraTarget } from '../services/MapView';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

/** The width of the world at zoom 0, in points. */
const TILE_SIZE = 512;
const MAX_LATITUDE = 85.051129;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function toMercatorY(lat: number): number {
  return Math.asinh(Math.tan(clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE));
}

/** A longitude within ±180 is returned as is, without rounding error. */
function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Converts a GeoJSON position. On a repeated copy of the world, its longitude exceeds ±180. */
export function toCoordinates(position: readonly number[]): Coordinates {
  const [lng, lat] = position as [number, number];

  return { lat, lng: wrapLongitude(lng) };
}

/** Returns the position of `coordinates` relative to the center of the view. */
export function getScreenOffset(camera: Camera, coordinates: Coordinates): ScreenPoint {
  const worldSize = getWorldSize(camera.zoom);

  return {
    x: (wrapLongitude(coordinates.lng - camera.lng) / 360) * worldSize,
    y: ((toMercatorY(camera.lat) - toMercatorY(coordinates.lat)) / (2 * Math.PI)) * worldSize,
  };
}

/** The inverse of `getScreenOffset`. */
export function getCoordinatesAtOffset(camera: Camera, offset: ScreenPoint): Coordinates {
  const worldSize = getWorldSize(camera.zoom);
  const mercatorY = toMercatorY(camera.lat) - (offset.y / worldSize) * 2 * Math.PI;

  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(camera.lng + (offset.x / worldSize) * 360),
  };
}

/** Computed here because the native SDKs disagree on bounds that cross the antimeridian. */
export function getViewBounds(camera: Camera, { width, height }: ViewSize): Bounds {
  const northWest = getCoordinatesAtOffset(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getCoordinatesAtOffset(camera, { x: width / 2, y: height / 2 });
  const showsAllLongitudes = width >= getWorldSize(camera.zoom);

  return {
    west: showsAllLongitudes ? -180 : northWest.lng,
    south: southEast.lat,
    east: showsAllLongitudes ? 180 : southEast.lng,
    north: northWest.lat,
  };
}

export function getTargetCamera(target: CameraTarget, currentZoom: number): Camera {
  const zoom = clampNumber(target.zoom ?? currentZoom, MIN_ZOOM, MAX_ZOOM);
  const center = getCoordinatesAtOffset({ ...target, zoom }, { x: 0, y: target.offsetY ?? 0 });

  return { ...center, zoom };
}
