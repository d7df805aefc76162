import { formatEventEnd, formatEventTimes, getEventPhase } from '../eventTime';

const party = { startsAt: '2027-01-08T23:00:00+01:00', endsAt: '2027-01-09T06:00:00+01:00' };

test.each([
  ['2027-01-08T22:59+01:00', 'upcoming'],
  ['2027-01-08T23:00+01:00', 'active'],
  ['2027-01-09T01:30+01:00', 'active'],
  ['2027-01-09T06:00+01:00', 'ended'],
])('at %s a party from 23:00 to 06:00 is %s', (now, expected) => {
  expect(getEventPhase(party, Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-01-09T06:00:00+01:00', '23:00 – 06:00'],
  ['2027-01-11T08:00:00+01:00', '23:00 – Mon 08:00'],
  ['2027-01-15T23:00:00+01:00', '23:00 until 15 Jan, 23:00'],
])('an event that ends at %s has the times "%s"', (endsAt, expected) => {
  expect(formatEventTimes({ ...party, endsAt })).toBe(expected);
});

test('a party across the change to summer time shows its wall-clock times', () => {
  const event = { startsAt: '2027-03-27T23:00:00+01:00', endsAt: '2027-03-28T06:00:00+02:00' };

  expect(formatEventTimes(event)).toBe('23:00 – 06:00');
});

test.each([
  ['2027-01-09T05:41+01:00', 'ends in 19 min'],
  ['2027-01-09T05:00+01:00', 'until 06:00'],
  ['2027-01-07T12:00+01:00', 'until Sat 06:00'],
  ['2027-01-01T12:00+01:00', 'until 9 Jan, 06:00'],
])('at %s the end reads "%s"', (now, expected) => {
  expect(formatEventEnd(party, Date.parse(now))).toBe(expected);
});
