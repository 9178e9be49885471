import { isInBounds } from '../../domain/isInBounds';
import { getViewBounds } from '../../map/projection';
import { getFittingCamera, getTimeZoneCamera, hasCameraMoved } from './cameraMath';

const MONTEVIDEO = [
  { lat: -34.9, lng: -56.2 },
  { lat: -34.92, lng: -56.15 },
  { lat: -34.85, lng: -56.16 },
];

describe('getFittingCamera', () => {
  it('shows every position of one city on a small phone', () => {
    const bounds = getViewBounds(getFittingCamera(MONTEVIDEO), { width: 320, height: 200 });

    expect(MONTEVIDEO.filter((position) => isInBounds(position, bounds))).toEqual(MONTEVIDEO);
  });

  it('ignores a position abroad', () => {
    const tokyo = { lat: 35.68, lng: 139.69 };

    expect(getFittingCamera([tokyo, ...MONTEVIDEO])).toEqual(getFittingCamera(MONTEVIDEO));
  });

  it('stops at street zoom for a single position', () => {
    expect(getFittingCamera([MONTEVIDEO[0]]).zoom).toBe(15);
  });

  it('stays at the antimeridian for positions on both sides of it', () => {
    const camera = getFittingCamera([
      { lat: -16.8, lng: 179.99 },
      { lat: -16.8, lng: -179.99 },
    ]);

    expect(Math.abs(camera.lng)).toBe(179.99);
  });

  it('returns null without positions', () => {
    expect(getFittingCamera([])).toBeNull();
  });
});

describe('getTimeZoneCamera', () => {
  it.each([
    [-180, -45],
    [540, 135],
    [840, 180],
  ])(
    'centers a UTC offset of %i minutes on longitude %i',
    (utcOffsetMinutes, expectedLongitude) => {
      expect(getTimeZoneCamera(utcOffsetMinutes).lng).toBe(expectedLongitude);
    },
  );
});

describe('hasCameraMoved', () => {
  const camera = { lat: -34.9, lng: -56.16, zoom: 14 };

  it.each([
    ['a pan of a few points', { lng: -56.1602 }, false],
    ['a pan to the next blocks', { lng: -56.165 }, true],
    ['a zoom step', { zoom: 13 }, true],
  ])('for %s, %j, is %s', (_change, changes, expected) => {
    expect(hasCameraMoved(camera, { ...camera, ...changes })).toBe(expected);
  });
});
