import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { insertClub } from '@dev/fake-api/factories';
import { findButton, pressControl } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

async function openDeletion(app = createProfileApp()) {
  await app.openFromProfile('Settings', 'Delete account');
  return app;
}

test('names what is lost with the user’s own counts', async () => {
  const app = createProfileApp({ points: 20 });
  app.insertRatedClub();
  app.insertRatedClub();
  app.insertFavourite();

  await openDeletion(app);

  for (const loss of [
    '20 points',
    '1 badge',
    '2 ratings',
    '0 photos',
    '1 favourite',
    '0 follows',
  ]) {
    expect(screen.getByText(loss)).toBeOnTheScreen();
  }
});

test('warns a manager about their club', async () => {
  const app = createProfileApp({ role: 'manager' });
  app.user.managedClubIds.push(insertClub(app.database).id);

  await openDeletion(app);

  expect(screen.getByText('You’ll also stop managing your club.')).toBeOnTheScreen();
});

test('deletes the account and leaves a guest', async () => {
  const { database, device } = await openDeletion();

  await pressControl('Delete my account');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(await findButton('Sign in')).toBeOnTheScreen();
  expect(database.users).toEqual([]);
  expect(device.token).toBeNull();
});

test('declining the confirmation keeps the account', async () => {
  const { database, services, user } = await openDeletion();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressControl('Delete my account');

  expect(services.dialogs.confirm).toHaveBeenCalled();
  expect(database.users).toEqual([user]);
});

test('a failed deletion says so and keeps the session', async () => {
  const { device, services } = await openDeletion();
  jest
    .spyOn(services.api.users, 'deleteUser')
    .mockRejectedValue(new ApiError('internal', 'Try again later.'));

  await pressControl('Delete my account');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(device.token).not.toBeNull();
});

test('offline, nothing is asked or deleted', async () => {
  const { database, services, user, setConnected } = await openDeletion();
  await setConnected(false);

  await pressControl('Delete my account');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(services.dialogs.confirm).not.toHaveBeenCalled();
  expect(database.users).toEqual([user]);
});
