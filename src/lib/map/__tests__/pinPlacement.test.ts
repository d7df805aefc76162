import { findPlacementProblem, getPlacementRegion } from '../pinPlacement';

const START = { lat: 52.52, lng: 13.405, isApproximate: true };
const REGION = getPlacementRegion(START);

test('a drift of one metre is not a move', () => {
  expect(findPlacementProblem({ ...REGION, lat: 52.52001 }, START)).toBe('notMoved');
});

test('a pin that left the approximate start is accepted', () => {
  expect(findPlacementProblem({ ...REGION, lat: 52.521 }, START)).toBeUndefined();
});

test('an exact start needs no move', () => {
  expect(findPlacementProblem(REGION, undefined)).toBeUndefined();
});

test('a map of a whole city is too coarse', () => {
  expect(findPlacementProblem({ ...REGION, lngDelta: 0.3 }, undefined)).toBe('zoomedOut');
});
