import { act, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/lib/api/schema';
import { saveDraft } from '@/lib/photos/drafts';
import { FAKE_SIGN_IN_CODE } from '@dev/fake-api/auth';
import type { StoredUser } from '@dev/fake-api/database';
import { insertClub, insertRating, insertUser } from '@dev/fake-api/factories';
import { createDeferred, stallRequest } from '@dev/testing/requests';
import {
  createTestApp,
  fillField,
  findButton,
  findHeading,
  pressControl,
  readPersistedCache,
  waitForPersistedCache,
  type TestApp,
} from '@dev/testing/testApp';

import { EMAIL, requestSignInLink } from './signInSteps';

const CACHE_WRITE_DELAY_MS = 2000;
const draft = { id: 'draft', clubId: 'club', clubName: 'Goldfisch', caption: 'Private draft' };

async function launchAsMember(fields: Partial<StoredUser> = {}) {
  const app = createTestApp();
  const user = app.signInAsMember({ displayName: 'Jonas', ...fields });
  const clubId = insertClub(app.database).id;
  insertRating(app.database, { clubId, author: user, text: 'Rating by Jonas' });
  await app.launch('profile');
  await screen.findByText('Rating by Jonas');
  return { ...app, user };
}

async function signOut() {
  await pressControl('Settings');
  await pressControl('Sign out');
}

test('signing out ends the session on the server and on the device', async () => {
  const { device, database } = await launchAsMember();

  await signOut();

  await waitFor(() => expect(device.token).toBeNull());
  expect(database.userIdsByToken.size).toBe(0);
});

test('signing out works offline', async () => {
  const { device, setConnected } = await launchAsMember();
  await setConnected(false);

  await signOut();

  await waitFor(() => expect(device.token).toBeNull());
});

test('signing out works when the request fails', async () => {
  const { device, database } = await launchAsMember();
  database.isReachable = false;

  await signOut();

  await waitFor(() => expect(device.token).toBeNull());
});

test('signing out turns background location off', async () => {
  const { device, user } = await launchAsMember({ bgLocation: true });

  await signOut();

  await waitFor(() => expect(device.token).toBeNull());
  expect(user.bgLocation).toBe(false);
});

test('signing out on a phone that does not record leaves background location on', async () => {
  const { database, device, signInAsMember, launch } = createTestApp();
  const user = signInAsMember({ bgLocation: true });
  device.hasBackgroundPermission = false;
  await launch('profile');

  await signOut();

  await waitFor(() => expect(database.userIdsByToken.size).toBe(0));
  expect(user.bgLocation).toBe(true);
});

test('signing out does not wait for a slow server', async () => {
  const { services } = await launchAsMember();
  jest.spyOn(services.api.auth, 'signOut').mockImplementation(stallRequest);

  await signOut();

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

describe('after signing out offline', () => {
  async function signOutOffline(fields: Partial<StoredUser> = {}) {
    const app = await launchAsMember(fields);
    await app.setConnected(false);
    await signOut();
    await waitFor(() => expect(app.device.token).toBeNull());
    expect(app.database.userIdsByToken.size).toBe(1);
    return app;
  }

  test('reconnecting ends the session on the server and deletes its token', async () => {
    const { database, device, setConnected } = await signOutOffline();

    await setConnected(true);

    await waitFor(() => expect(database.userIdsByToken.size).toBe(0));
    expect(device.pendingRevocations).toEqual([]);
  });

  test('reconnecting turns background location off', async () => {
    const { user, setConnected } = await signOutOffline({ bgLocation: true });

    await setConnected(true);

    await waitFor(() => expect(user.bgLocation).toBe(false));
  });

  test('the next launch ends the session on the server, as a guest', async () => {
    const { database, launch, setConnected } = await signOutOffline();
    await screen.unmountAsync();
    await setConnected(true);

    await launch('profile');

    expect(await findButton('Sign in')).toBeOnTheScreen();
    await waitFor(() => expect(database.userIdsByToken.size).toBe(0));
  });
});

test('a member who declines the confirmation stays signed in', async () => {
  const { device, services } = await launchAsMember();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await signOut();

  await waitFor(() => expect(services.dialogs.confirm).toHaveBeenCalled());
  expect(device.token).not.toBeNull();
});

test('the confirmation names the drafts that would be lost', async () => {
  const { services } = await launchAsMember();
  await act(() => saveDraft(services.files, draft, 'file:///photo.jpg'));

  await signOut();

  await waitFor(() =>
    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/^A photo draft .* will be lost/) }),
    ),
  );
});

describe('a 401', () => {
  async function requestWithExpiredSession({ database, services }: TestApp) {
    database.userIdsByToken.clear();
    await act(() => expect(services.api.users.getUser()).rejects.toThrow());
  }

  test('deletes the token and opens Sign-in', async () => {
    const app = await launchAsMember();

    await requestWithExpiredSession(app);

    expect(await findHeading('Sign in and join the night')).toBeOnTheScreen();
    expect(app.device.token).toBeNull();
  });

  test('clears the account’s cached data', async () => {
    const app = await launchAsMember();
    await waitForPersistedCache('Jonas');

    await requestWithExpiredSession(app);

    await waitFor(async () => expect(await readPersistedCache()).not.toContain('Jonas'));
  });

  test('opens Sign-in even when the phone’s storage fails', async () => {
    const app = await launchAsMember();
    const { tokenStorage, files } = app.services;
    jest.spyOn(tokenStorage, 'deleteToken').mockRejectedValue(new Error('I/O error'));
    jest.spyOn(files, 'deleteAccountFiles').mockRejectedValue(new Error('I/O error'));

    await requestWithExpiredSession(app);

    expect(await findHeading('Sign in and join the night')).toBeOnTheScreen();
  });
});

test('a profile that is saved after the sign-out is not cached', async () => {
  const { services, user } = await launchAsMember();
  await waitForPersistedCache('Jonas');
  const response = createDeferred<User>();
  jest.spyOn(services.api.users, 'updateUser').mockReturnValue(response.promise);
  await pressControl('Edit profile');
  await fillField('Display name', 'Jonas K.');
  await pressControl('Save');
  await pressControl('Close');
  await signOut();

  await act(async () => response.resolve(user));

  await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
  expect(await readPersistedCache()).not.toContain('Jonas');
});

test('nothing of one account shows to the next, even while its own data loads', async () => {
  const { database, device, services } = await launchAsMember();
  await act(() => saveDraft(services.files, draft, 'file:///photo.jpg'));
  await screen.findByText('Private draft');
  insertUser(database, { email: EMAIL, displayName: 'Mara' });
  jest.spyOn(services.api.ratings, 'listOwnRatings').mockImplementation(stallRequest);

  await signOut();
  await pressControl('Sign in');
  await requestSignInLink();
  await fillField('6-digit code', FAKE_SIGN_IN_CODE);

  await screen.findByText('Mara', { includeHiddenElements: true });
  expect(screen.queryByText(/Jonas|Private draft/, { includeHiddenElements: true })).toBeNull();
  expect(device.draftFileNames.size).toBe(0);
});
