import { z } from 'zod';

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const cameraSchema = z.object({ lat: z.number(), lng: z.number(), zoom: z.number() });

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type Camera = z.infer<typeof cameraSchema>;

/** `west` exceeds `east` when the bounds cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns the haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);

  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
