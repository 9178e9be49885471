import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import {
  type BoundingBox,
  type Coordinates,
  EARTH_RADIUS_M,
  getCircleBounds,
  splitAtAntimeridian,
} from './geometry.js';

/** A condition that the GiST index on `location` can answer. */
export function isInBox(location: SQLWrapper, box: BoundingBox): SQL {
  const conditions = splitAtAntimeridian(box).map(
    ({ west, south, east, north }) =>
      sql`${location} <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );

  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Haversine distance. The `<->` operator measures degrees, which misorders away from the equator. */
export function getDistanceM(
  location: SQLWrapper,
  { lat, lng }: Record<keyof Coordinates, number | Placeholder>,
): SQL<number> {
  return sql`${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(
    sind((${location}[1] - ${lat}) / 2) ^ 2 +
    cosd(${location}[1]) * cosd(${lat}) * sind((${location}[0] - ${lng}) / 2) ^ 2
  )))`;
}

export function isInCircle(location: SQLWrapper, center: Coordinates, radiusM: number): SQL {
  return sql`(${isInBox(location, getCircleBounds(center, radiusM))}
    AND ${getDistanceM(location, center)} <= ${radiusM})`;
}
