import { formatTimeAgo } from '../timeAgo';

const NOW_MS = Date.parse('2027-01-08T20:00:00Z');

test('a past timestamp is described relative to now', () => {
  expect(formatTimeAgo('2027-01-06T21:00:00+01:00', NOW_MS)).toBe('2 days ago');
});

test('a timestamp ahead of the clock is never described as the future', () => {
  expect(formatTimeAgo('2027-01-08T20:05:00Z', NOW_MS)).toBe('just now');
});
