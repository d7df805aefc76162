import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { FakeDatabase, type StoredUser } from '@dev/fake-api/database';
import { insertSession, insertUser } from '@dev/fake-api/factories';

import { createTestServices, TestDevice } from './testServices';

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
