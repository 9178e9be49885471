import {
  getScreenOffset,
  getTargetCamera,
  getViewBounds,
  MAX_ZOOM,
  toCoordinates,
} from './projection';

const VIEW_SIZE = { width: 512, height: 512 };

describe('toCoordinates', () => {
  it.each([
    [-56.1612, -56.1612],
    [180, 180],
    [181, -179],
    [-181, 179],
    [725, 5],
  ])('wraps longitude %d to %d', (lng, expected) => {
    expect(toCoordinates([lng, 10])).toEqual({ lat: 10, lng: expected });
  });
});

describe('getViewBounds', () => {
  it('matches the edges of the Web Mercator tile grid', () => {
    expect(getViewBounds({ lat: 0, lng: 0, zoom: 1 }, VIEW_SIZE)).toEqual({
      west: -90,
      south: expect.closeTo(-66.51326, 4),
      east: 90,
      north: expect.closeTo(66.51326, 4),
    });
  });

  it('returns a west greater than east across the antimeridian', () => {
    expect(getViewBounds({ lat: -17, lng: 170, zoom: 3 }, VIEW_SIZE)).toMatchObject({
      west: 147.5,
      east: -167.5,
    });
  });

  it('returns all longitudes for a view wider than the world', () => {
    expect(getViewBounds({ lat: 0, lng: 30, zoom: 1 }, { width: 1200, height: 512 })).toMatchObject(
      { west: -180, east: 180 },
    );
  });
});

describe('getScreenOffset', () => {
  it('takes the short way across the antimeridian', () => {
    expect(getScreenOffset({ lat: 0, lng: 135, zoom: 0 }, { lat: 0, lng: -135 })).toEqual({
      x: 128,
      y: 0,
    });
  });
});

describe('getTargetCamera', () => {
  const helsinki = { lat: 60.17, lng: 24.94 };

  it('puts the target offsetY points above the center', () => {
    const camera = getTargetCamera({ ...helsinki, zoom: 16, offsetY: 180 }, 12);

    expect(getScreenOffset(camera, helsinki)).toEqual({ x: 0, y: expect.closeTo(-180) });
  });

  it('defaults to the current zoom', () => {
    expect(getTargetCamera(helsinki, 12).zoom).toBe(12);
  });

  it('limits the zoom', () => {
    expect(getTargetCamera({ ...helsinki, zoom: 25 }, 12).zoom).toBe(MAX_ZOOM);
  });

  it('stops at the edge of the map for a pole', () => {
    expect(getTargetCamera({ lat: -90, lng: 0 }, 12).lat).toBeCloseTo(-85.05);
  });
});
