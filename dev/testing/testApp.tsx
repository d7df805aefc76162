import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { PasswordInput } from '@/lib/api/schema';
import { FakeDatabase, type StoredUser } from '@dev/fake-api/database';
import { insertSession, insertUser } from '@dev/fake-api/factories';

import { createTestServices, TestDevice } from './testServices';

export type TestApp = ReturnType<typeof createTestApp>;

/** The whole app on a test device, against the fake API. Arrange the data, then call `launch`. */
export function createTestApp() {
  const database = new FakeDatabase();
  const device = new TestDevice();
  const services = createTestServices(database, device);

  return {
    database,
    device,
    services,

    /** Leaves a session on the device, as an earlier sign-in would. */
    signInAsMember(fields: Partial<StoredUser> = {}): StoredUser {
      const user = insertUser(database, fields);
      device.token = insertSession(database, user);
      return user;
    },

    /** Starts the app, from a cold-start link if `path` is given, such as `clubs/ID` or `profile`. */
    async launch(path?: string): Promise<void> {
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `nightpin://${path}` : null);
      render(<App services={services} />);
      await screen.findAllByRole('tab', { includeHiddenElements: true });
    },

    async setConnected(isConnected: boolean): Promise<void> {
      await act(async () => device.setConnected(isConnected));
    },
  };
}

/** Waits until the persisted query cache, which is written with a delay, holds `text`. */
export async function waitForPersistedCache(text: string): Promise<void> {
  await waitFor(async () => expect(await readPersistedCache()).toContain(text));
}

export function readPersistedCache(): Promise<string | null> {
  return AsyncStorage.getItem('nightpin.queries');
}

/** Waits for the control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for the text field or the date picker, and sets its value. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Completes the Sign-in screen, which must be open. */
export async function signInWithPassword({ email, password }: PasswordInput): Promise<void> {
  await pressControl('Use a password');
  await fillField('Password', password);
  await fillField('E-mail address', email);
  await pressControl('Sign in');
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
