import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../../types';
import { createReminders } from '../reminders';

let mockSchedule: Notifications.NotificationRequestInput[] = [];
let mockLastResponse: Notifications.NotificationResponse | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: async (request: Notifications.NotificationRequestInput) =>
    mockSchedule.push(request),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => (mockSchedule = [])),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockedNotifications = jest.mocked(Notifications);
const reminders = createReminders();

function createReminder(title: string): Reminder {
  const triggerAt = new Date(Date.now() + 3_600_000);
  return { eventId: title, clubId: 'club-1', title, body: 'Starts at 23:00', triggerAt };
}

function createResponse(clubId: string) {
  const data: Record<string, unknown> = { clubId };
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function getScheduledTitles() {
  return mockSchedule.map((request) => request.content.title);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSchedule = [];
  mockLastResponse = null;
});

test('schedules a reminder at its time, with its club', async () => {
  const reminder = createReminder('Pressure Drop');

  await reminders.replaceReminders([reminder]);

  expect(mockSchedule).toMatchObject([
    {
      content: { title: 'Pressure Drop', body: 'Starts at 23:00', data: { clubId: 'club-1' } },
      trigger: { type: 'date', date: reminder.triggerAt },
    },
  ]);
});

test('keeps only the last of two concurrent schedules', async () => {
  await Promise.all([
    reminders.replaceReminders([createReminder('Old')]),
    reminders.replaceReminders([createReminder('New')]),
  ]);

  expect(getScheduledTitles()).toEqual(['New']);
});

test('schedules again after a failed replacement', async () => {
  mockedNotifications.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(
    new Error('failed'),
  );
  await expect(reminders.replaceReminders([])).rejects.toThrow('failed');

  await reminders.replaceReminders([createReminder('New')]);

  expect(getScheduledTitles()).toEqual(['New']);
});

test('creates a channel for the permission prompt on Android only', async () => {
  await reminders.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('reports the club of a pressed reminder', () => {
  const listener = jest.fn();
  reminders.subscribeToPresses(listener);

  mockedNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    createResponse('club-2'),
  );

  expect(listener).toHaveBeenCalledWith('club-2');
});

test('reports the reminder that launched the app once', () => {
  const listener = jest.fn();
  mockLastResponse = createResponse('club-3');

  reminders.subscribeToPresses(listener);
  reminders.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['club-3']]);
});
