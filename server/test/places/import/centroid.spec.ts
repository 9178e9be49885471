import { getCentroid } from '../../../src/places/import/centroid.js';

const buildLine = (longitudes: number[]) => longitudes.map((lng) => ({ lat: 0, lng }));

describe('getCentroid', () => {
  it('does not depend on the density of vertices', () => {
    expect(getCentroid([buildLine([0, 0.1, 0.2, 0.3, 2])])).toEqual({ lat: 0, lng: 1 });
  });

  it('returns the only point of an outline', () => {
    expect(getCentroid([buildLine([3])])).toEqual({ lat: 0, lng: 3 });
  });

  it('averages across the antimeridian', () => {
    expect(getCentroid([buildLine([179, 180]), buildLine([-180, -177])])).toEqual({
      lat: 0,
      lng: -179,
    });
  });
});
