export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps a longitude that is at most one turn out of range into -180..180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;
}

export function getBoxCenter(box: BoundingBox): Coordinates {
  return {
    lat: (box.south + box.north) / 2,
    lng: wrapLongitude(box.west + getWidthDegrees(box) / 2),
  };
}

/** Returns half the length of the longer side, measured through the center. */
export function getBoxRadiusM(box: BoundingBox): number {
  const longitudeScale = Math.cos(getBoxCenter(box).lat * RADIANS_PER_DEGREE);
  const sideDegrees = Math.max(box.north - box.south, getWidthDegrees(box) * longitudeScale);

  return (sideDegrees / 2) * RADIANS_PER_DEGREE * EARTH_RADIUS_M;
}

function getWidthDegrees({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

/** Returns the smallest box that contains every point within `radiusM` of `center`. */
export function getCircleBounds(center: Coordinates, radiusM: number): BoundingBox {
  const radiusRadians = radiusM / EARTH_RADIUS_M;
  const south = Math.max(center.lat - radiusRadians / RADIANS_PER_DEGREE, -90);
  const north = Math.min(center.lat + radiusRadians / RADIANS_PER_DEGREE, 90);

  const containsPole = south === -90 || north === 90;
  if (containsPole) {
    return { west: -180, south, east: 180, north };
  }

  const halfWidth =
    Math.asin(Math.sin(radiusRadians) / Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;

  return {
    west: wrapLongitude(center.lng - halfWidth),
    south,
    east: wrapLongitude(center.lng + halfWidth),
    north,
  };
}

export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) {
    return [box];
  }

  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}
