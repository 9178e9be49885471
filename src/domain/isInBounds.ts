import type { Bounds, Coordinates } from './geo';

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;

  return isInLongitudeRange && lat >= south && lat <= north;
}
