import type { PointEntry } from '@/lib/api/schema';

import { addMonthTitles } from '../pointHistory';

function buildEntry(date: Date): PointEntry {
  const createdAt = date.toISOString();
  return {
    id: createdAt,
    action: 'rate',
    clubId: 'club',
    clubName: 'Prisma',
    points: 10,
    createdAt,
  };
}

test('only the first entry of each month, in the device’s time zone, has a title', () => {
  const dates = [new Date(2027, 0, 8), new Date(2027, 0, 1, 0, 30), new Date(2026, 11, 31, 23, 30)];

  const titles = addMonthTitles(dates.map(buildEntry)).map((entry) => entry.monthTitle);

  expect(titles).toEqual(['January 2027', undefined, 'December 2026']);
});
