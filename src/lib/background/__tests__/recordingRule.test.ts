import { shouldRecordLocation } from '../recordingRule';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const previous = { position: { lat: 52.5, lng: 13.4 }, recordedAt: Date.UTC(2027, 0, 9) };

test('records the first location', () => {
  expect(shouldRecordLocation(null, previous)).toBe(true);
});

test.each([
  { minutes: 14, meters: 499, expected: false },
  { minutes: 15, meters: 0, expected: true },
  { minutes: 1, meters: 501, expected: true },
])('returns $expected after $minutes minutes and $meters m', ({ minutes, meters, expected }) => {
  const next = {
    position: { lat: 52.5 + meters / METERS_PER_LATITUDE_DEGREE, lng: 13.4 },
    recordedAt: previous.recordedAt + minutes * 60_000,
  };

  expect(shouldRecordLocation(previous, next)).toBe(expected);
});
