import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/lib/api/schema';
import { BERLIN } from '@dev/fake-api/database';
import { getTimestamp, insertClub, insertUser } from '@dev/fake-api/factories';
import { createDeferred } from '@dev/testing/requests';
import { createTestApp, findButton, pressControl } from '@dev/testing/testApp';

import { createProfileApp } from './profileTestApp';

const BACKGROUND_LOCATION = 'Background location';

async function openSettingsAsGuest(app = createTestApp()) {
  await app.launch('profile');
  await pressControl('Settings');
  return app;
}

test('a guest has no account settings', async () => {
  await openSettingsAsGuest();

  expect(await findButton('About and credits')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Sign out|Delete account|Blocked members|Background location/),
  ).toBeNull();
});

test('a guest can open Sign-in from Settings', async () => {
  await openSettingsAsGuest();

  await pressControl('Sign in');

  expect(await screen.findByText('Sign in and join the night')).toBeOnTheScreen();
});

test('the chosen theme is applied', async () => {
  const { services } = await openSettingsAsGuest();

  await pressControl('Light', 'radio');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(services.appearance.setTheme).toHaveBeenLastCalledWith('light');
});

test('choosing miles changes the distances on the map', async () => {
  const app = createTestApp();
  insertClub(app.database, { lat: BERLIN.lat + 0.029 });
  await openSettingsAsGuest(app);
  await pressControl('Kilometres', 'radio');

  await pressControl('Miles', 'radio');

  await pressControl('Back');
  await pressControl('Map', 'tab');
  expect(await screen.findByText(/^2\.0 mi/)).toBeOnTheScreen();
});

describe('background location', () => {
  test('is off by default', async () => {
    await createProfileApp().openFromProfile('Settings');

    const toggle = await screen.findByRole('switch', { name: BACKGROUND_LOCATION });
    expect(toggle).not.toBeChecked();
  });

  test('states the battery cost', async () => {
    await createProfileApp().openFromProfile('Settings');

    const toggle = await screen.findByRole('switch', { name: BACKGROUND_LOCATION });
    expect(toggle).toHaveTextContent(/shorten battery life/);
  });

  test('turning it on starts the updates', async () => {
    const app = createProfileApp();
    await app.openFromProfile('Settings');

    await pressControl(BACKGROUND_LOCATION, 'switch');

    await waitFor(() => expect(app.services.backgroundLocation.startUpdates).toHaveBeenCalled());
    expect(screen.getByRole('switch', { name: BACKGROUND_LOCATION })).toBeChecked();
  });

  test('stays on when a profile from before the change arrives late', async () => {
    const app = createProfileApp();
    await app.openFromProfile('Settings');
    const response = createDeferred<User>();
    jest.spyOn(app.services.api.users, 'getUser').mockReturnValue(response.promise);
    // Android's permission screen sends the app to the background, and the resume refetches.
    await act(async () => focusManager.setFocused(false));
    jest.setSystemTime(Date.parse(getTimestamp(1)));
    await act(async () => focusManager.setFocused(true));
    await pressControl(BACKGROUND_LOCATION, 'switch');

    response.resolve({ ...app.user, bgLocation: false });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('switch', { name: BACKGROUND_LOCATION })).toBeChecked();
  });

  test('is absent from a build without it', async () => {
    const app = createProfileApp();
    app.services.backgroundLocation.isAvailable = false;

    await app.openFromProfile('Settings');

    expect(await screen.findByRole('switch', { name: 'Party reminders' })).toBeOnTheScreen();
    expect(screen.queryByText(BACKGROUND_LOCATION)).toBeNull();
  });
});

test.each([
  [undefined, 'Set a password'],
  ['correct horse', 'Change password'],
])('a member whose password is %s is offered "%s"', async (password, expectedLabel) => {
  await createProfileApp({ password }).openFromProfile('Settings');

  expect(await findButton(expectedLabel)).toBeOnTheScreen();
});

test('a blocked user can be unblocked', async () => {
  const app = createProfileApp();
  app.user.blockedUserIds.push(insertUser(app.database, { displayName: 'Jonas' }).id);

  await app.openFromProfile('Settings', 'Blocked members', 'Unblock Jonas');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  expect(app.user.blockedUserIds).toEqual([]);
});

test('the export is shared as a JSON file', async () => {
  const app = createProfileApp();
  app.insertRatedClub({}, 'Great sound.');

  await app.openFromProfile('Settings', 'Export my data');

  await waitFor(() =>
    expect(app.services.sharing.shareJsonFile).toHaveBeenCalledWith(
      'nightpin-data.json',
      expect.stringContaining('"text": "Great sound."'),
    ),
  );
});

test('signing out closes Settings and shows the guest’s profile', async () => {
  await createProfileApp().openFromProfile('Settings', 'Sign out');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'https://api.example.com/terms'],
  ['Privacy policy', 'https://api.example.com/privacy'],
  ['Account deletion and contact', 'https://api.example.com/account-deletion'],
  ['© OpenStreetMap contributors', 'https://www.openstreetmap.org/copyright'],
  ['GeoNames', 'https://www.geonames.org/about.html'],
])('About opens "%s" in the browser', async (buttonName, expectedUrl) => {
  const { services } = await openSettingsAsGuest();
  await pressControl('About and credits');

  await pressControl(buttonName);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});
