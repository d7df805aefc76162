import { getOpenStatus } from '../openStatus';

const fridayNight = { opensAt: '2027-01-08T23:00:00+01:00', closesAt: '2027-01-09T06:00:00+01:00' };

test.each([
  ['Open until 06:00', '2027-01-09T00:30Z', fridayNight],
  ['Opens 23:00', '2027-01-08T11:00Z', fridayNight],
  ['Opens Fri 23:00', '2027-01-07T22:59Z', fridayNight],
  ['Opens Fri 23:00', '2027-01-08T00:00Z', fridayNight],
  ['Opens 00:30', '2027-01-08T20:00Z', { ...fridayNight, opensAt: '2027-01-09T00:30:00+01:00' }],
  ['Open until late', '2027-01-09T00:30Z', { ...fridayNight, isOpenEnded: true }],
  [
    'Open until Mon 10:00',
    '2027-01-09T00:30Z',
    { ...fridayNight, closesAt: '2027-01-11T10:00:00+01:00' },
  ],
  ['Open 24/7', '2027-01-09T00:30Z', { ...fridayNight, closesAt: '2027-01-24T00:00:00+01:00' }],
])('says "%s" at %s, in the time zone of the club', (expected, now, interval) => {
  const { label } = getOpenStatus(
    { status: 'approved', openingIntervals: [interval] },
    Date.parse(now),
  );

  expect(label).toBe(expected);
});

test('a club is no longer open at its closing time', () => {
  const { isOpen } = getOpenStatus(
    { status: 'approved', openingIntervals: [fridayNight] },
    Date.parse(fridayNight.closesAt),
  );

  expect(isOpen).toBe(false);
});

test('a club without hours is unknown, not closed', () => {
  expect(getOpenStatus({ status: 'approved', openingIntervals: [] }, 0).label).toBe(
    'Hours unknown',
  );
});

test('a permanently closed club is not open during its old hours', () => {
  const actual = getOpenStatus(
    { status: 'closed', openingIntervals: [fridayNight] },
    Date.parse(fridayNight.opensAt),
  );

  expect(actual).toEqual({ isOpen: false, label: 'Permanently closed' });
});
