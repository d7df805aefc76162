import { getWidthKm } from '../geometry';
import { frameArea } from '../searchArea';

const KM_PER_DEGREE = 111;
const frame = { width: 390, height: 700, coveredTop: 400, coveredBottom: 30 };

/** Frames a city on the equator whose clubs lie at `distancesKm` east of its centre. */
function getFrameWidthKm(distancesKm: number[]) {
  const clubs = distancesKm.map((distanceKm) => ({ lat: 0, lng: distanceKm / KM_PER_DEGREE }));
  return getWidthKm(frameArea({ source: 'city', centre: { lat: 0, lng: 0 } }, clubs, frame));
}

test('a city’s frame leaves out the clubs of other towns', () => {
  expect(getFrameWidthKm([1, 2, 35, 36, 37])).toBe(getFrameWidthKm([1, 2]));
});

test('a dense city’s frame leaves out its suburbs', () => {
  expect(getFrameWidthKm([...Array(20).fill(2), 10])).toBe(getFrameWidthKm([2]));
});

test('a town without clubs is framed with the nearest one', () => {
  expect(getFrameWidthKm([35])).toBeGreaterThan(35);
});
