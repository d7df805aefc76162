import {
  convertToSchedule,
  findScheduleError,
  formatDuration,
  getWallClockTime,
  moveStart,
  setEndTime,
  suggestSchedule,
} from '../eventSchedule';

const NIGHT = { startsAt: '2027-01-08T23:00', endsAt: '2027-01-09T06:00' };

test('an event keeps the wall-clock times of its own offset', () => {
  const event = { startsAt: '2027-01-08T23:00:00+09:00', endsAt: '2027-01-09T06:00:00+09:00' };

  expect(convertToSchedule(event)).toEqual(NIGHT);
});

test.each([
  ['Europe/Berlin', '2027-01-09T00:30'],
  ['America/New_York', '2027-01-08T18:30'],
])('23:30 UTC in %s is %s', (timeZone, expected) => {
  expect(getWallClockTime(timeZone, Date.parse('2027-01-08T23:30Z'))).toBe(expected);
});

test('an unknown time zone falls back to the time of the phone', () => {
  expect(getWallClockTime('Mars/Olympus', new Date(2027, 0, 8, 12, 5).getTime())).toBe(
    '2027-01-08T12:05',
  );
});

test.each([
  ['party', { startsAt: '2027-01-09T21:00', endsAt: '2027-01-10T03:00' }],
  ['promotion', { startsAt: '2027-01-07T22:00', endsAt: '2027-01-08T05:00' }],
] as const)('while the club is open, the suggestion for a %s is %j', (kind, expected) => {
  const openingIntervals = [
    { opensAt: '2027-01-07T22:00:00+01:00', closesAt: '2027-01-08T05:00:00+01:00' },
    { opensAt: '2027-01-09T21:00:00+01:00', closesAt: '2027-01-10T03:00:00+01:00' },
  ];

  expect(
    suggestSchedule(
      { openingIntervals, timeZone: 'Europe/Berlin' },
      kind,
      Date.parse('2027-01-08T01:00Z'),
    ),
  ).toEqual(expected);
});

test.each([
  ['2027-01-08T13:00Z', '2027-01-08T23:00'],
  ['2027-01-08T14:30Z', '2027-01-15T23:00'],
  ['2027-01-10T03:00Z', '2027-01-15T23:00'],
])('without hours, the suggestion in Tokyo at %s starts on Friday %s', (now, expected) => {
  const club = { openingIntervals: [], timeZone: 'Asia/Tokyo' };

  expect(suggestSchedule(club, 'party', Date.parse(now)).startsAt).toBe(expected);
});

test('moving the start onto a clock change keeps the wall-clock duration', () => {
  expect(moveStart(NIGHT, '2027-03-27T23:00').endsAt).toBe('2027-03-28T06:00');
});

test.each([
  ['2027-01-09T06:00', '23:45', '2027-01-08T23:45'],
  ['2027-01-08T23:45', '02:00', '2027-01-09T02:00'],
  ['2027-01-11T06:00', '09:00', '2027-01-11T09:00'],
])('an end at %s set to %s becomes %s', (endsAt, time, expected) => {
  expect(setEndTime({ ...NIGHT, endsAt }, time).endsAt).toBe(expected);
});

test('an end equal to the start is invalid', () => {
  expect(findScheduleError({ ...NIGHT, endsAt: NIGHT.startsAt })).toBe(
    'The end must be after the start.',
  );
});

test('an end before earliestEnd is invalid', () => {
  expect(findScheduleError(NIGHT, '2027-01-09T07:00')).toMatch(/already over/);
});

test('an event that has begun is valid', () => {
  expect(findScheduleError(NIGHT, '2027-01-09T01:00')).toBeUndefined();
});

test.each([
  ['2027-01-09T06:30', '7 h 30 min'],
  ['2027-01-11T03:00', '2 days 4 h'],
  ['2027-01-08T20:00', ''],
])('the duration until %s is "%s"', (endsAt, expected) => {
  expect(formatDuration({ ...NIGHT, endsAt })).toBe(expected);
});
