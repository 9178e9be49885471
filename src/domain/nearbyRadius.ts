import { MAX_NEARBY_RADIUS_METERS, MIN_NEARBY_RADIUS_METERS, type DistanceUnit } from './settings';

export const METERS_PER_MILE = 1609.344;

/** In meters, each a round value of its unit. */
const RADIUS_PRESETS: Record<DistanceUnit, readonly number[]> = {
  km: [MIN_NEARBY_RADIUS_METERS, 500, 1000, 2000, 5000, MAX_NEARBY_RADIUS_METERS],
  mi: [0.2, 0.3, 0.5, 1, 3, 6].map((miles) => Math.round(miles * METERS_PER_MILE)),
};

export function findClosestRadiusPreset(radiusMeters: number, unit: DistanceUnit): number {
  return RADIUS_PRESETS[unit].reduce((closest, preset) =>
    Math.abs(preset - radiusMeters) < Math.abs(closest - radiusMeters) ? preset : closest,
  );
}

/** Ascending. `radiusMeters` replaces its closest preset, since the default is no preset in miles. */
export function listRadiusOptions(radiusMeters: number, unit: DistanceUnit): number[] {
  const closestPreset = findClosestRadiusPreset(radiusMeters, unit);

  return RADIUS_PRESETS[unit].map((preset) => (preset === closestPreset ? radiusMeters : preset));
}
