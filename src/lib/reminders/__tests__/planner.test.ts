import moment from 'moment';

import type { StoredParty } from '../parties';
import { planReminders } from '../planner';

const NOON_MS = Date.parse('2027-01-08T12:00+01:00');
const WITHIN_LEAD_TIME_MS = Date.parse('2027-01-08T22:00+01:00');
const party: StoredParty = {
  id: 'party',
  clubId: 'club',
  clubName: 'Kesselraum',
  title: 'Pressure Drop',
  startsAt: '2027-01-08T23:00:00+01:00',
  changedAt: NOON_MS,
};

test("a reminder is due two hours before the party and states the club's time", () => {
  expect(planReminders({ areAllEnabled: true, parties: [party] }, NOON_MS)).toEqual([
    {
      eventId: 'party',
      clubId: 'club',
      title: 'Pressure Drop',
      body: 'Starts at 23:00 at Kesselraum. Time to get ready.',
      triggerAt: new Date('2027-01-08T21:00+01:00'),
    },
  ]);
});

test.each([
  { areAllEnabled: false, isEnabled: undefined, expectedCount: 0 },
  { areAllEnabled: false, isEnabled: true, expectedCount: 1 },
  { areAllEnabled: true, isEnabled: undefined, expectedCount: 1 },
  { areAllEnabled: true, isEnabled: false, expectedCount: 0 },
])(
  'areAllEnabled $areAllEnabled with a bell of $isEnabled plans $expectedCount',
  ({ areAllEnabled, isEnabled, expectedCount }) => {
    const parties = [{ ...party, isEnabled }];

    expect(planReminders({ areAllEnabled, parties }, NOON_MS)).toHaveLength(expectedCount);
  },
);

test('a delivered reminder is not planned again', () => {
  expect(planReminders({ areAllEnabled: true, parties: [party] }, WITHIN_LEAD_TIME_MS)).toEqual([]);
});

test('a reminder that is set within the lead time is due at the start', () => {
  const parties = [{ ...party, changedAt: WITHIN_LEAD_TIME_MS }];

  expect(planReminders({ areAllEnabled: true, parties }, WITHIN_LEAD_TIME_MS)).toMatchObject([
    { body: 'Starting now at Kesselraum.', triggerAt: new Date(party.startsAt) },
  ]);
});

test('only the nearest 50 are planned', () => {
  const parties = Array.from({ length: 60 }, (_, dayIndex) => ({
    ...party,
    id: String(dayIndex),
    startsAt: moment.parseZone(party.startsAt).add(dayIndex, 'days').format(),
  }));

  const reminders = planReminders(
    { areAllEnabled: true, parties: [...parties].reverse() },
    NOON_MS,
  );

  expect(reminders.map(({ eventId }) => eventId)).toEqual(parties.slice(0, 50).map(({ id }) => id));
});
