import {
  DEFAULT_NEARBY_RADIUS_METERS,
  MAX_NEARBY_RADIUS_METERS,
  MIN_NEARBY_RADIUS_METERS,
  type DistanceUnit,
} from './settings';

export const METERS_PER_MILE = 1609.344;

function convertMilesToMeters(miles: number): number {
  return Math.round(miles * METERS_PER_MILE);
}

/** In meters. Both units include the default, which is shown as 1 km or 0.6 mi. */
const RADIUS_PRESETS: Record<DistanceUnit, readonly number[]> = {
  km: [
    MIN_NEARBY_RADIUS_METERS,
    500,
    DEFAULT_NEARBY_RADIUS_METERS,
    2000,
    5000,
    MAX_NEARBY_RADIUS_METERS,
  ],
  mi: [
    ...[0.2, 0.3].map(convertMilesToMeters),
    DEFAULT_NEARBY_RADIUS_METERS,
    ...[1, 3, 6].map(convertMilesToMeters),
  ],
};

export function findClosestRadiusPreset(radiusMeters: number, unit: DistanceUnit): number {
  return RADIUS_PRESETS[unit].reduce((closest, preset) =>
    Math.abs(preset - radiusMeters) < Math.abs(closest - radiusMeters) ? preset : closest,
  );
}

/** Ascending. `radiusMeters` replaces its closest preset, so that one option is always selected. */
export function listRadiusOptions(radiusMeters: number, unit: DistanceUnit): number[] {
  const closestPreset = findClosestRadiusPreset(radiusMeters, unit);

  return RADIUS_PRESETS[unit].map((preset) => (preset === closestPreset ? radiusMeters : preset));
}
