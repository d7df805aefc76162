import moment from 'moment';

import type { EventTimes } from '../eventTime';
import { groupEventsByNight } from '../nights';

const FRIDAY_EVENING_IN_BERLIN = '2027-01-08T20:00+01:00';

function buildEvent(startsAt: string, durationHours = 7): EventTimes {
  return { startsAt, endsAt: moment.parseZone(startsAt).add(durationHours, 'hours').format() };
}

/** The offset of `now` is the phone's. */
function listHeadings(events: EventTimes[], now: string): string[] {
  return groupEventsByNight(events, moment.parseZone(now)).map(
    ({ title, detail }) => `${title}, ${detail}`,
  );
}

test('nights are named Tonight, Tomorrow and then by their date', () => {
  const events = ['08', '09', '10'].map((day) => buildEvent(`2027-01-${day}T23:00+01:00`));

  expect(listHeadings(events, FRIDAY_EVENING_IN_BERLIN)).toEqual([
    'Tonight, Fri 8 Jan',
    'Tomorrow, Sat 9 Jan',
    'Sunday night, 10 Jan',
  ]);
});

test.each([
  ['03:59', 'Tonight, Fri 8 Jan'],
  ['04:00', 'Tomorrow, Sat 9 Jan'],
])('on Friday, a party on Saturday at %s is under "%s"', (time, expected) => {
  const events = [buildEvent(`2027-01-09T${time}+01:00`)];

  expect(listHeadings(events, FRIDAY_EVENING_IN_BERLIN)).toEqual([expected]);
});

test.each([
  ['03:59', 'Tomorrow, Sat 9 Jan'],
  ['04:00', 'Tonight, Sat 9 Jan'],
])('on Saturday at %s, that evening is "%s"', (time, expected) => {
  const events = [buildEvent('2027-01-09T23:00+01:00')];

  expect(listHeadings(events, `2027-01-09T${time}+01:00`)).toEqual([expected]);
});

test("tonight is the club's on a phone in another time zone", () => {
  const events = [buildEvent('2027-01-09T23:00+01:00')];

  expect(listHeadings(events, '2027-01-08T23:30-05:00')).toEqual(['Tonight, Sat 9 Jan']);
});

test('a promotion that began days ago is under Tonight', () => {
  const events = [buildEvent('2027-01-04T12:00+01:00', 168)];

  expect(listHeadings(events, FRIDAY_EVENING_IN_BERLIN)).toEqual(['Tonight, Fri 8 Jan']);
});

test('each night appears once when start times from several time zones interleave', () => {
  const events = [
    buildEvent('2027-01-08T23:00+01:00'),
    buildEvent('2027-01-09T14:00+09:00'),
    buildEvent('2027-01-08T23:00-08:00'),
  ];

  expect(listHeadings(events, FRIDAY_EVENING_IN_BERLIN)).toEqual([
    'Tonight, Fri 8 Jan',
    'Tomorrow, Sat 9 Jan',
  ]);
});

test('a party under way is under Tonight where the next day has begun', () => {
  const events = [buildEvent('2027-01-09T05:00+09:00'), buildEvent('2027-01-08T23:00+01:00')];

  expect(listHeadings(events, '2027-01-08T22:00+01:00')).toEqual(['Tonight, Fri 8 Jan']);
});
