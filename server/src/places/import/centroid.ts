import { type Coordinates, RADIANS_PER_DEGREE, wrapLongitude } from '../geometry.js';

/**
 * Returns the centroid of an outline of at least one point. Weighting segments by length, not by
 * area, also works for open ways, clipped ways and the unordered members of a relation.
 */
export function getCentroid(lines: Coordinates[][]): Coordinates {
  const [[origin]] = lines;
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sums = { length: 0, lat: 0, lng: 0 };

  for (const line of lines) {
    const offsets = line.map(({ lat, lng }) => ({
      lat: lat - origin.lat,
      lng: wrapLongitude(lng - origin.lng),
    }));

    for (let index = 1; index < offsets.length; index++) {
      const start = offsets[index - 1];
      const end = offsets[index];
      const length = Math.hypot(end.lat - start.lat, (end.lng - start.lng) * longitudeScale);

      sums.length += length;
      sums.lat += (length * (start.lat + end.lat)) / 2;
      sums.lng += (length * (start.lng + end.lng)) / 2;
    }
  }

  if (sums.length === 0) {
    return origin;
  }

  return {
    lat: roundDegrees(origin.lat + sums.lat / sums.length),
    lng: roundDegrees(wrapLongitude(origin.lng + sums.lng / sums.length)),
  };
}

function roundDegrees(degrees: number): number {
  const osmDecimalCount = 7;

  return Number(degrees.toFixed(osmDecimalCount));
}
