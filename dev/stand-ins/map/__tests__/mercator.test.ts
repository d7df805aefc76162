import { fitRegion, getViewPoint, getVisibleRegion, zoomViewport } from '../mercator';

const size = { width: 400, height: 800 };
const berlin = { lat: 52.52, lng: 13.4, latDelta: 0.1, lngDelta: 0.1 };
const viewport = { ...size, ...fitRegion(berlin, size) };

test('fits a region to the limiting side of the view', () => {
  const region = getVisibleRegion(viewport);

  expect(region.lngDelta).toBeCloseTo(berlin.lngDelta, 6);
  expect(region.latDelta).toBeGreaterThan(berlin.latDelta);
});

test('keeps the coordinates under the focus fixed while zooming', () => {
  const coordinates = { lat: 52.54, lng: 13.43 };
  const focus = getViewPoint(viewport, coordinates);

  const point = getViewPoint(zoomViewport(viewport, 2, focus), coordinates);

  expect(point).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});

test('positions coordinates across the antimeridian beside the centre', () => {
  const camera = fitRegion({ lat: -16.8, lng: 179.99, latDelta: 0.1, lngDelta: 0.1 }, size);

  expect(getViewPoint({ ...size, ...camera }, { lat: -16.8, lng: -179.99 }).x).toBeCloseTo(280);
});
