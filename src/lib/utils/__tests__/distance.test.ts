import { computeDistanceKm, formatDistance } from '../distance';

test('the distance across the antimeridian is the short way', () => {
  expect(computeDistanceKm({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 })).toBeCloseTo(
    2.1,
    1,
  );
});

test.each([
  [0.348, 'km', '350 m'],
  [0.998, 'km', '1.0 km'],
  [3, 'km', '3 km'],
  [9.96, 'km', '10 km'],
  [1234, 'km', '1,234 km'],
  [0.1, 'mi', '350 ft'],
  [5, 'mi', '3.1 mi'],
] as const)('%d km in %s is "%s"', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
