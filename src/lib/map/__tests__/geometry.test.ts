import { framePoints, getVisibleCentre, getWidthKm, isInView } from '../geometry';

const frame = { width: 390, height: 700, coveredTop: 400, coveredBottom: 30 };
const berlin = { lat: 52.52, lng: 13.405 };

test('a framed point lies in the middle of the uncovered part', () => {
  const actual = getVisibleCentre(framePoints([berlin], frame, 2), frame);

  expect(actual).toEqual({
    lat: expect.closeTo(berlin.lat, 6),
    lng: expect.closeTo(berlin.lng, 6),
  });
});

test('a single point is framed at the minimum width', () => {
  expect(getWidthKm(framePoints([berlin], frame, 2))).toBeCloseTo(2, 1);
});

test('points on both sides of the antimeridian are framed the short way', () => {
  const points = [
    { lat: -16.8, lng: 179.99 },
    { lat: -16.8, lng: -179.99 },
  ];

  expect(getWidthKm(framePoints(points, frame, 1))).toBeLessThan(5);
});

test.each([
  ['at the centre', true, berlin],
  ['under the top bar', false, { ...berlin, lat: berlin.lat + 0.01 }],
  ['behind the list', false, { ...berlin, lat: berlin.lat - 0.007 }],
  ['at the right edge', false, { ...berlin, lng: berlin.lng + 0.014 }],
])('that a point %s is in view is %s', (_name, expected, point) => {
  expect(isInView(point, framePoints([berlin], frame, 2), frame)).toBe(expected);
});
