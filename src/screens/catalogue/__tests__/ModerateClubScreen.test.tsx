import { screen } from '@testing-library/react-native';

import type { ClubStatus } from '@/lib/api/schema';
import { insertClub, insertUser } from '@dev/fake-api/factories';
import {
  createTestApp,
  fillField,
  findButton,
  findHeading,
  pressControl,
} from '@dev/testing/testApp';

async function openModerateClub(status: ClubStatus = 'approved') {
  const app = createTestApp();
  app.signInAsMember({ role: 'moderator' });
  const club = insertClub(app.database, { status });
  insertUser(app.database, { displayName: 'Tomasz', managedClubIds: [club.id] });
  await app.launch(`clubs/${club.id}`);
  await pressControl('More options');
  await pressControl('Moderate');
  return club;
}

test('a moderator can close a club', async () => {
  const club = await openModerateClub();

  await pressControl('Close permanently');

  await findButton('Reopen club');
  expect(club.status).toBe('closed');
});

test('a moderator can reopen a club', async () => {
  const club = await openModerateClub('closed');

  await pressControl('Reopen club');

  await findButton('Close permanently');
  expect(club.status).toBe('approved');
});

test('a moderator can rename a club', async () => {
  await openModerateClub();

  await pressControl('Edit details');
  await fillField('Club name', 'Globus');
  await pressControl('Save changes');

  expect(await findHeading('Globus')).toBeOnTheScreen();
});

test('a removed manager leaves the list', async () => {
  await openModerateClub();

  await pressControl('Remove Tomasz');

  expect(await screen.findByText('Nobody manages this club')).toBeOnTheScreen();
});

test('a pending club leads to the queue', async () => {
  await openModerateClub('pending');

  await pressControl('Open queue');

  expect(await findButton('Approve club')).toBeOnTheScreen();
});
