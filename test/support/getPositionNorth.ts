import { TEST_POSITION } from './builders';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

/** Returns the position that lies `meters` north of `TEST_POSITION`. */
export function getPositionNorth(meters: number) {
  return { ...TEST_POSITION, lat: TEST_POSITION.lat + meters / METERS_PER_DEGREE_OF_LATITUDE };
}
