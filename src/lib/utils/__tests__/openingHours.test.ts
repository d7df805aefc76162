import type { OpeningHours } from '@/lib/api/schema';

import {
  findCurrentWeekday,
  formatWeekdayRange,
  groupOpeningHours,
  WEEKDAYS,
} from '../openingHours';

const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

function createHours(weekdays: number[], open: string, close: string | null): OpeningHours[] {
  return weekdays.map((weekday) => ({ weekday, open, close }));
}

function formatRows(...hours: OpeningHours[][]): string[] {
  return groupOpeningHours(hours.flat()).map(
    ({ weekdays, times }) => `${formatWeekdayRange(weekdays)}: ${times.join(', ') || 'closed'}`,
  );
}

describe('groupOpeningHours', () => {
  test('groups consecutive days with the same times, from Monday', () => {
    expect(formatRows(createHours([SATURDAY, FRIDAY], '23:00', '06:00'))).toEqual([
      'Mon – Thu: closed',
      'Fri – Sat: 23:00 – 06:00',
      'Sunday: closed',
    ]);
  });

  test('shows an open end as late', () => {
    expect(formatRows(createHours([FRIDAY], '23:00', null))).toContain('Friday: 23:00 – late');
  });

  test('lists two openings of one day in order', () => {
    const rows = formatRows(
      createHours([SUNDAY], '23:00', '05:00'),
      createHours([SUNDAY], '14:00', '20:00'),
    );

    expect(rows).toContain('Sunday: 14:00 – 20:00, 23:00 – 05:00');
  });

  test('merges a night that is split at midnight', () => {
    const rows = formatRows(
      createHours([SATURDAY], '23:00', '00:00'),
      createHours([SUNDAY], '00:00', '07:00'),
    );

    expect(rows).toEqual(['Mon – Fri: closed', 'Saturday: 23:00 – 07:00', 'Sunday: closed']);
  });

  test('merges a weekend-long opening into one row', () => {
    const rows = formatRows(
      createHours([FRIDAY], '22:00', '00:00'),
      createHours([SATURDAY, SUNDAY], '00:00', '00:00'),
      createHours([MONDAY], '00:00', '08:00'),
    );

    expect(rows).toEqual(['Mon – Thu: closed', 'Fri – Sun: Fri 22:00 – Mon 08:00']);
  });

  test('shows a whole calendar day as 24 hours', () => {
    const rows = formatRows(createHours([SATURDAY], '00:00', '00:00'));

    expect(rows).toContain('Saturday: Open 24 hours');
  });

  test('shows a club that never closes in one row', () => {
    const rows = formatRows(createHours(WEEKDAYS, '00:00', '00:00'));

    expect(rows).toEqual(['Every day: Open 24 hours']);
  });
});

describe('findCurrentWeekday', () => {
  const fridayNight = {
    opensAt: '2027-01-08T23:00:00+01:00',
    closesAt: '2027-01-09T08:00:00+01:00',
  };
  const saturdayNight = {
    opensAt: '2027-01-09T23:00:00+01:00',
    closesAt: '2027-01-10T08:00:00+01:00',
  };

  test.each([
    ['is the previous day until 04:00', '2027-01-08T03:59:00+01:00', THURSDAY],
    ['changes at 04:00 in the club’s time', '2027-01-08T03:00:00Z', FRIDAY],
    ['stays on the night while the club is open', '2027-01-09T07:00:00+01:00', FRIDAY],
    ['moves on once the club has closed', '2027-01-09T08:00:00+01:00', SATURDAY],
  ])('%s', (_name, now, expected) => {
    expect(findCurrentWeekday([fridayNight, saturdayNight], Date.parse(now))).toBe(expected);
  });

  test('is the next day when tonight’s opening starts after midnight', () => {
    const interval = { ...fridayNight, opensAt: '2027-01-09T00:00:00+01:00' };

    expect(findCurrentWeekday([interval], Date.parse('2027-01-08T20:00:00+01:00'))).toBe(SATURDAY);
  });

  test('is undefined for unknown hours', () => {
    expect(findCurrentWeekday([], Date.parse('2027-01-08T20:00:00Z'))).toBeUndefined();
  });
});
