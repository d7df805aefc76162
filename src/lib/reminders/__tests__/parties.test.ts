import { FakeDatabase } from '@dev/fake-api/database';
import { getTimestamp, insertClub, insertEvent } from '@dev/fake-api/factories';

import { createStoredParty, mergeParties } from '../parties';

const database = new FakeDatabase();
const club = insertClub(database);
const event = { ...insertEvent(database, { clubId: club.id }), club };
const storedParty = { ...createStoredParty(event, 1000), isEnabled: true };

test('a renamed party keeps its bell and its changedAt', () => {
  const items = [{ ...event, title: 'Renamed' }];

  expect(mergeParties([storedParty], { items, requestedAt: 2000 })).toEqual([
    { ...storedParty, title: 'Renamed' },
  ]);
});

test('a new start time renews changedAt', () => {
  const items = [{ ...event, startsAt: getTimestamp(1) }];

  expect(mergeParties([storedParty], { items, requestedAt: 2000 })).toMatchObject([
    { changedAt: 2000 },
  ]);
});

test('a party that is missing from the response is removed', () => {
  expect(mergeParties([storedParty], { items: [], requestedAt: 2000 })).toEqual([]);
});

test('a response that was requested before the bell was pressed does not remove the party', () => {
  expect(mergeParties([storedParty], { items: [], requestedAt: 500 })).toEqual([storedParty]);
});
