import { createPinIndex, listMarkers } from '../clustering';
import { getZoomLevel } from '../geometry';

const tabletFrame = { width: 820, height: 1100, coveredTop: 0, coveredBottom: 0 };
const index = createPinIndex(
  Array.from({ length: 2000 }, (_, pinIndex) => ({
    id: String(pinIndex),
    name: 'Club',
    averageRating: null,
    lat: 52.4 + (pinIndex % 50) * 0.004,
    lng: 13.25 + Math.floor(pinIndex / 50) * 0.007,
  })),
);

function listMarkersAt(lngDelta: number) {
  const region = { lat: 52.5, lng: 13.39, latDelta: lngDelta, lngDelta };
  return listMarkers(index, region, getZoomLevel(region, tabletFrame));
}

test.each([0.01, 0.05, 0.1, 0.2, 0.4, 1])(
  '2,000 clubs need at most 100 markers at a span of %d degrees',
  (lngDelta) => {
    expect(listMarkersAt(lngDelta).length).toBeLessThanOrEqual(100);
  },
);

test('the markers account for every club in view', () => {
  const clubCount = listMarkersAt(0.4).reduce(
    (sum, marker) => sum + ('clubCount' in marker ? marker.clubCount : 1),
    0,
  );

  expect(clubCount).toBe(2000);
});
