import { FakeDatabase } from '@dev/fake-api/database';
import { insertClub, insertEvent } from '@dev/fake-api/factories';

import { fetchParties } from '../fetchParties';
import { createStoredParty } from '../parties';

const PAGE_SIZE = 20;
const database = new FakeDatabase();
const club = insertClub(database);
const event = { ...insertEvent(database, { clubId: club.id }), club };
const feed = Array.from({ length: 100 }, (_, index) => ({ ...event, id: `party-${index}` }));

async function listFeed({ cursor = '0' }) {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: feed.slice(Number(cursor), endIndex),
    nextCursor: endIndex < feed.length ? String(endIndex) : undefined,
  };
}

function buildStateWithBell(id: string) {
  return {
    areAllEnabled: false,
    parties: [{ ...createStoredParty(event, 0), id, isEnabled: true }],
  };
}

test('paging stops at the page of the last party with a bell', async () => {
  const { items } = await fetchParties(listFeed, buildStateWithBell('party-25'));

  expect(items).toHaveLength(2 * PAGE_SIZE);
});

test('paging reaches the last page when a party with a bell is missing', async () => {
  const { items } = await fetchParties(listFeed, buildStateWithBell('deleted'));

  expect(items).toHaveLength(feed.length);
});

test('with all reminders on, paging stops once 50 can be planned', async () => {
  const { items } = await fetchParties(listFeed, { areAllEnabled: true, parties: [] });

  expect(items).toHaveLength(3 * PAGE_SIZE);
});
