import { act, screen } from '@testing-library/react-native';

import { insertClub, insertEvent } from '@dev/fake-api/factories';
import { createTestApp, findHeading, pressControl } from '@dev/testing/testApp';

async function openClubEvents() {
  const { database, launch } = createTestApp();
  const clubId = insertClub(database).id;
  insertEvent(database, { clubId, kind: 'promotion', title: 'Free entry' });
  insertEvent(database, {
    clubId,
    title: 'Gold Rush',
    description: 'No phones.',
    startsAt: '2099-02-14T23:00:00+01:00',
    endsAt: '2099-02-15T06:00:00+01:00',
  });
  await launch(`clubs/${clubId}`);
  await pressControl('Upcoming parties: See all');
  await findHeading('What’s on');
  await screen.findByText('Gold Rush');
  return { database, clubId };
}

test('a party in a later month shows its date', async () => {
  await openClubEvents();

  expect(screen.getByRole('button', { name: /^Gold Rush/ })).toHaveTextContent(
    /14 Feb·23:00 – 06:00$/,
  );
});

test('a promotion that has not started is listed', async () => {
  await openClubEvents();

  expect(screen.getByRole('button', { name: /^Free entry, / })).toBeOnTheScreen();
});

test('pressing a party shows its description', async () => {
  await openClubEvents();

  await pressControl(/^Gold Rush, /);

  expect(await screen.findByText('No phones.')).toBeOnTheScreen();
});

test('the list empties when the manager deletes the events', async () => {
  const { database, clubId } = await openClubEvents();

  database.events = [];
  act(() => database.publish({ topic: 'events', clubId }));

  expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
});

test('the events of the saved club are listed offline', async () => {
  const { database, launch, setConnected } = createTestApp();
  const clubId = insertClub(database).id;
  insertEvent(database, { clubId, title: 'Gold Rush' });
  await launch(`clubs/${clubId}`);
  await screen.findByText('Gold Rush');
  await setConnected(false);

  await pressControl('Upcoming parties: See all');

  await findHeading('What’s on');
  expect(screen.getByText('Gold Rush')).toBeOnTheScreen();
});
