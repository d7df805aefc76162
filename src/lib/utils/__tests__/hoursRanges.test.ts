import type { OpeningHours } from '@/lib/api/schema';

import { BLANK_RANGE, convertToHours, convertToRanges, findHoursError } from '../hoursRanges';
import { WEEKDAYS } from '../openingHours';

const FRIDAY_NIGHT = { weekday: 5, open: '23:00', close: '06:00' };

test('days with the same times share a range', () => {
  expect(convertToRanges([FRIDAY_NIGHT, { ...FRIDAY_NIGHT, weekday: 6 }])).toEqual([
    { weekdays: [5, 6], open: '23:00', close: '06:00' },
  ]);
});

test.each<[string, OpeningHours[]]>([
  ['unknown hours', []],
  ['an open end beside a fixed one', [FRIDAY_NIGHT, { weekday: 6, open: '23:00', close: null }]],
  ['two openings on one day', [{ weekday: 5, open: '14:00', close: '20:00' }, FRIDAY_NIGHT]],
  ['a whole day', [{ weekday: 0, open: '00:00', close: '00:00' }, FRIDAY_NIGHT]],
  ['a repeated entry', [FRIDAY_NIGHT, FRIDAY_NIGHT]],
])('a round trip preserves %s', (_name, hours) => {
  expect(convertToHours(convertToRanges(hours))).toEqual(hours);
});

test('an untouched range is valid', () => {
  expect(findHoursError([BLANK_RANGE])).toBeUndefined();
});

test('changed times need days', () => {
  expect(findHoursError([{ ...BLANK_RANGE, open: '22:00' }])).toMatch(/Pick the days/);
});

test('more than 28 openings are invalid', () => {
  const ranges = Array.from({ length: 5 }, () => ({ ...BLANK_RANGE, weekdays: WEEKDAYS }));

  expect(findHoursError(ranges)).toMatch(/up to 28/);
});
