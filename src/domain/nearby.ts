import { isDue } from './due';
import { getDistanceMeters, type Coordinates } from './geo';
import type { PlaceStatus } from './placeStatus';

export interface NearbyPlace {
  status: PlaceStatus;
  distanceMeters: number;
}

/** Returns the due and never-visited places within `radiusMeters` of `origin`, nearest first. */
export function listNearbyDue(
  statuses: readonly PlaceStatus[],
  origin: Coordinates,
  radiusMeters: number,
): NearbyPlace[] {
  return statuses
    .filter(({ dueRatio }) => isDue(dueRatio))
    .map((status) => ({ status, distanceMeters: getDistanceMeters(origin, status.place) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
