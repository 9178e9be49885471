import { buildPlace, buildPlaceStatus, TEST_POSITION } from '../../test/support/builders';
import { getPositionNorth } from '../../test/support/getPositionNorth';
import { listNearbyDue } from './nearby';

function buildStatusAt(meters: number, dueRatio = 1) {
  return buildPlaceStatus({ dueRatio, place: buildPlace(getPositionNorth(meters)) });
}

function listWithinKilometer(statuses) {
  return listNearbyDue(statuses, TEST_POSITION, 1000).map(({ status }) => status);
}

it('orders by distance, whatever the due ratio', () => {
  const far = buildStatusAt(900, Infinity);
  const near = buildStatusAt(100, 1.5);

  expect(listWithinKilometer([far, near])).toEqual([near, far]);
});

it('includes a place from a due ratio of exactly 1', () => {
  const due = buildStatusAt(100, 1);

  expect(listWithinKilometer([due, buildStatusAt(100, 0.9)])).toEqual([due]);
});

it('excludes a place beyond the radius', () => {
  const inside = buildStatusAt(999);

  expect(listWithinKilometer([inside, buildStatusAt(1001)])).toEqual([inside]);
});

it('keeps the input order of places at one position', () => {
  const statuses = [buildStatusAt(100, 3), buildStatusAt(100, 2)];

  expect(listWithinKilometer(statuses)).toEqual(statuses);
});

it('measures across the antimeridian', () => {
  const status = buildPlaceStatus({ place: buildPlace({ lat: 0, lng: -179.999 }) });

  expect(listNearbyDue([status], { lat: 0, lng: 179.999 }, 1000)).toEqual([
    { status, distanceMeters: expect.closeTo(222.4, 1) },
  ]);
});
