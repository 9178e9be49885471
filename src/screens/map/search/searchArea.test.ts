import { getScreenOffset } from '../../../map/projection';
import { getRevealingCamera } from './searchArea';

const camera = { lat: -34.9, lng: -56.16, zoom: 14 };

/** Spans from 250 points above the center of the map to 50 below it. */
const viewport = { width: 390, height: 300, offsetY: 100 };
const underHeader = { lat: -34.887, lng: -56.165 };
const underPanel = { lat: -34.912, lng: -56.155 };

it('leaves the camera when no result is covered', () => {
  expect(getRevealingCamera([{ lat: -34.897, lng: -56.16 }], camera, viewport)).toBeNull();
});

it('moves covered results between the header and the panel', () => {
  const revealingCamera = getRevealingCamera([underHeader, underPanel], camera, viewport);

  expect(getScreenOffset(revealingCamera, underHeader).y).toBeGreaterThan(-250);
  expect(getScreenOffset(revealingCamera, underPanel).y).toBeLessThan(50);
});

it('does not zoom in on a single result', () => {
  expect(getRevealingCamera([underPanel], camera, viewport).zoom).toBe(camera.zoom);
});

it('stays at the antimeridian for results on both sides of it', () => {
  const positions = [
    { lat: -16.81, lng: 179.999 },
    { lat: -16.81, lng: -179.997 },
  ];

  const revealingCamera = getRevealingCamera(
    positions,
    { lat: -16.8, lng: 180, zoom: 14 },
    viewport,
  );

  expect(revealingCamera.lng).toBeCloseTo(-179.999, 6);
});
