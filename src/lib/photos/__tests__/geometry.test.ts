import { clampZoom, fitSize, zoomAtPoint } from '../geometry';

const pageSize = { width: 400, height: 800 };
const imageSize = { width: 400, height: 300 };

test('a small image is enlarged to fit the page', () => {
  expect(fitSize({ width: 40, height: 30 }, pageSize)).toEqual(imageSize);
});

test('zooming at the left edge keeps that edge still', () => {
  const zoom = zoomAtPoint({ scale: 1, x: 0, y: 0 }, 2, { x: 0, y: 400 }, pageSize);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

test('an image that is wider than the page stops at its edge', () => {
  expect(clampZoom({ scale: 2, x: -900, y: 0 }, imageSize, pageSize).x).toBe(-200);
});

test('an image that is lower than the page stays centred', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 90 }, imageSize, pageSize).y).toBe(0);
});
