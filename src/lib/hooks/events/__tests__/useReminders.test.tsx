import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { setAllReminders } from '@/lib/stores/reminderStore';
import { getTimestamp, insertClub, insertEvent, insertUser } from '@dev/fake-api/factories';
import { createTestApp, findHeading, pressControl, signInWithPassword } from '@dev/testing/testApp';
import type { TestDevice } from '@dev/testing/testServices';

const BELL_NAME = 'Remind me of Gold Rush';
const LEAD_TIME_MS = 2 * 3_600_000;
const SERVER_ERROR = new ApiError('internal', 'Something went wrong on our side.');

function createPartyApp() {
  const app = createTestApp();
  const clubId = insertClub(app.database, { name: 'Goldfisch' }).id;
  const party = insertEvent(app.database, { clubId, title: 'Gold Rush' });
  return { ...app, clubId, party };
}

function createFollowerApp() {
  const app = createPartyApp();
  app.signInAsMember({ followedClubIds: [app.clubId] });
  insertEvent(app.database, { clubId: app.clubId, title: 'Throwback', startsAt: getTimestamp(50) });
  return app;
}

async function launchWithReminder() {
  const app = createFollowerApp();
  await app.launch('feed');
  await pressControl(BELL_NAME, 'switch');
  await expectSchedule(app.device, ['Gold Rush']);
  return app;
}

async function expectSchedule(device: TestDevice, expectedTitles: string[]) {
  await waitFor(() => expect(device.reminders.map(({ title }) => title)).toEqual(expectedTitles));
}

describe('opting in', () => {
  test('the bell schedules its party alone and states the lead time', async () => {
    await launchWithReminder();

    expect(screen.getByRole('switch', { name: BELL_NAME })).toBeChecked();
    expect(screen.getByText('We’ll remind you 2 hours before.')).toBeOnTheScreen();
  });

  test('Remind me in the sheet schedules the party', async () => {
    const { device, launch } = createFollowerApp();
    await launch('feed');
    await pressControl(/^Gold Rush, /);

    await pressControl('Remind me', 'switch');

    await expectSchedule(device, ['Gold Rush']);
  });

  test('the bell of a followed club works offline', async () => {
    const { device, setConnected, launch } = createFollowerApp();
    await launch('feed');
    await screen.findByText('Gold Rush');
    await setConnected(false);

    await pressControl(BELL_NAME, 'switch');

    await expectSchedule(device, ['Gold Rush']);
  });

  test('the bell follows a club that is not followed', async () => {
    const { device, clubId, signInAsMember, launch } = createPartyApp();
    const user = signInAsMember();
    await launch(`clubs/${clubId}`);

    await pressControl(BELL_NAME, 'switch');

    await expectSchedule(device, ['Gold Rush']);
    expect(user.followedClubIds).toEqual([clubId]);
  });

  test('the bell announces the points of its follow', async () => {
    const { clubId, signInAsMember, launch } = createPartyApp();
    signInAsMember();
    await launch(`clubs/${clubId}`);

    await pressControl(BELL_NAME, 'switch');

    expect(
      await screen.findByText(/^\+2 points for following Goldfisch\. We’ll/),
    ).toBeOnTheScreen();
  });

  test('a failed follow leaves the bell off', async () => {
    const { services, clubId, signInAsMember, launch } = createPartyApp();
    signInAsMember();
    jest.spyOn(services.api.follows, 'addClub').mockRejectedValue(SERVER_ERROR);
    await launch(`clubs/${clubId}`);

    await pressControl(BELL_NAME, 'switch');

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: BELL_NAME })).not.toBeChecked();
  });

  test("a guest's reminder is scheduled after Sign-in", async () => {
    const { database, device, clubId, launch } = createPartyApp();
    const credentials = { email: 'mara@example.com', password: 'correct horse' };
    insertUser(database, credentials);
    await launch(`clubs/${clubId}`);
    await pressControl(BELL_NAME, 'switch');

    await signInWithPassword(credentials);

    await expectSchedule(device, ['Gold Rush']);
  });

  test('the permission is not requested before an opt-in', async () => {
    const { services, launch } = createFollowerApp();
    const requestPermission = jest.spyOn(services.reminders, 'requestPermission');

    await launch('feed');
    await screen.findByText('Gold Rush');

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('a refused permission offers the settings and leaves the bell off', async () => {
    const { services, launch } = createFollowerApp();
    jest.spyOn(services.reminders, 'requestPermission').mockResolvedValue('blocked');
    await launch('feed');

    await pressControl(BELL_NAME, 'switch');

    await waitFor(() => expect(services.links.openSettings).toHaveBeenCalled());
    expect(screen.getByRole('switch', { name: BELL_NAME })).not.toBeChecked();
  });

  test('the setting schedules every party of the followed clubs', async () => {
    const { device, launch } = createFollowerApp();
    await launch('profile');
    await pressControl('Settings');

    await pressControl('Party reminders', 'switch');

    await expectSchedule(device, ['Gold Rush', 'Throwback']);
  });

  test('with all reminders on, a bell turns one off', async () => {
    const { device, launch } = createFollowerApp();
    setAllReminders(true);
    await launch('feed');

    fireEvent.press(await screen.findByRole('switch', { name: BELL_NAME, checked: true }));

    await expectSchedule(device, ['Throwback']);
  });
});

describe('the schedule', () => {
  test('follows a new start time', async () => {
    const { database, device, clubId, party } = await launchWithReminder();

    party.startsAt = getTimestamp(52);
    act(() => database.publish({ topic: 'events', clubId }));

    const triggerAt = new Date(Date.parse(party.startsAt) - LEAD_TIME_MS);
    await waitFor(() => expect(device.reminders).toMatchObject([{ triggerAt }]));
  });

  test('loses, on resume, a party that was deleted in the background', async () => {
    const { database, device } = await launchWithReminder();
    await act(async () => focusManager.setFocused(false));
    database.events = [];

    await act(async () => focusManager.setFocused(true));

    await expectSchedule(device, []);
  });

  test('loses the party of an unfollowed club, even if the feed fails', async () => {
    const { device, services } = await launchWithReminder();
    await pressControl(/^Gold Rush, /);
    await pressControl('View club');
    jest.spyOn(services.api.events, 'listFeed').mockRejectedValue(SERVER_ERROR);

    await pressControl('Following');

    await expectSchedule(device, []);
  });

  test('is cleared by a sign-out', async () => {
    const { device } = await launchWithReminder();
    await pressControl('Profile', 'tab');
    await pressControl('Settings');

    await pressControl('Sign out');

    await expectSchedule(device, []);
  });

  test('survives a restart on which the feed is neither cached nor loaded', async () => {
    const { device, services, launch } = await launchWithReminder();
    screen.unmount();
    await AsyncStorage.removeItem('nightpin.queries');
    jest.spyOn(services.api.events, 'listFeed').mockRejectedValue(SERVER_ERROR);

    await launch('feed');
    await screen.findByText(SERVER_ERROR.message);

    await expectSchedule(device, ['Gold Rush']);
  });
});

test('unfollowing says that the club’s reminders are off', async () => {
  await launchWithReminder();
  await pressControl(/^Gold Rush, /);
  await pressControl('View club');

  await pressControl('Following');

  expect(await screen.findByText('Your reminders for Goldfisch are off too.')).toBeOnTheScreen();
});

test('unfollowing says so with all reminders on too', async () => {
  const { device, clubId, launch } = createFollowerApp();
  setAllReminders(true);
  await launch(`clubs/${clubId}`);
  await expectSchedule(device, ['Gold Rush', 'Throwback']);

  await pressControl('Following');

  expect(await screen.findByText('Your reminders for Goldfisch are off too.')).toBeOnTheScreen();
});

test('the sign-out confirmation names the reminders', async () => {
  const { services } = await launchWithReminder();
  await pressControl('Profile', 'tab');
  await pressControl('Settings');

  await pressControl('Sign out');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('reminders will be turned off') }),
  );
});

test('Feed says so when the permission is withdrawn later', async () => {
  const { services } = await launchWithReminder();
  await act(async () => focusManager.setFocused(false));
  jest.spyOn(services.reminders, 'getPermission').mockResolvedValue('blocked');

  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText(/your reminders won’t arrive/)).toBeOnTheScreen();
});

describe('a pressed reminder', () => {
  test('opens its club', async () => {
    const { device, clubId, launch } = createFollowerApp();
    await launch('feed');

    act(() => device.reminderPressListeners.forEach((listener) => listener(clubId)));

    expect(await findHeading('Goldfisch')).toBeOnTheScreen();
  });

  test('opens its club from a cold start', async () => {
    const { services, clubId, launch } = createFollowerApp();
    jest.spyOn(services.reminders, 'subscribeToPresses').mockImplementationOnce((listener) => {
      listener(clubId);
      return () => {};
    });

    await launch();

    expect(await findHeading('Goldfisch')).toBeOnTheScreen();
  });
});
