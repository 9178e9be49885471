import { z } from 'zod';

import { cameraSchema } from './geo';

export const MIN_NEARBY_RADIUS_METERS = 200;
export const MAX_NEARBY_RADIUS_METERS = 10_000;
export const DEFAULT_NEARBY_RADIUS_METERS = 1000;

/** Regions whose road signs give distances in miles. */
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export const settingsSchema = z.object({
  locateOnOpen: z.boolean(),
  unit: z.enum(['km', 'mi']),
  nearbyRadiusM: z.int().min(MIN_NEARBY_RADIUS_METERS).max(MAX_NEARBY_RADIUS_METERS),
  lastCamera: cameraSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnit = Settings['unit'];

export function createDefaultSettings(regionCode: string | null): Settings {
  return {
    locateOnOpen: false,
    unit: regionCode !== null && MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km',
    nearbyRadiusM: DEFAULT_NEARBY_RADIUS_METERS,
    lastCamera: null,
  };
}
