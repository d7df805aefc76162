import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { createQueryClient } from '@/lib/query/queryClient';
import { FakeDatabase } from '@dev/fake-api/database';
import { insertSession, insertUser } from '@dev/fake-api/factories';
import { createTestServices, TestDevice } from '@dev/testing/testServices';

import { useBackgroundLocationSync } from '../useBackgroundLocationSync';
import { useBackgroundLocationToggle } from '../useBackgroundLocationToggle';

/** Runs `action`, then every promise and query notification that follows from it. */
async function runAction(action?: () => void): Promise<void> {
  await act(async () => action?.());
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function renderToggle({ bgLocation = false, hasPermission = true }) {
  const database = new FakeDatabase();
  const device = new TestDevice();
  const services = createTestServices(database, device);
  const queryClient = createQueryClient();
  const user = insertUser(database, { bgLocation });
  services.api.connection.setToken(insertSession(database, user));
  device.hasBackgroundPermission = hasPermission;

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SessionProvider isInitiallySignedIn>{children}</SessionProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  const { result } = renderHook(
    () => {
      useBackgroundLocationSync();
      return { ...useBackgroundLocationToggle(), ...useSession() };
    },
    { wrapper: Providers },
  );
  await runAction();
  return { result, user, device, services };
}

beforeEach(() => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

describe('turning background location on', () => {
  test('saves the setting', async () => {
    const { result, user } = await renderToggle({ bgLocation: false });

    await runAction(() => result.current.setEnabled(true));

    expect(user.bgLocation).toBe(true);
  });

  test('starts the updates', async () => {
    const { result, device } = await renderToggle({ bgLocation: false });

    await runAction(() => result.current.setEnabled(true));

    expect(device.hasBackgroundUpdates).toBe(true);
  });

  test('explains the battery cost', async () => {
    const { result, services } = await renderToggle({ bgLocation: false });

    await runAction(() => result.current.setEnabled(true));

    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('battery') }),
    );
  });

  test('requests no permission when the disclosure is declined', async () => {
    const { result, services } = await renderToggle({ bgLocation: false });
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await runAction(() => result.current.setEnabled(true));

    expect(services.backgroundLocation.requestPermission).not.toHaveBeenCalled();
  });

  test('offers the settings instead of saving when the permission is refused', async () => {
    const { result, user, device, services } = await renderToggle({ bgLocation: false });
    device.hasBackgroundPermission = false;

    await runAction(() => result.current.setEnabled(true));

    expect(services.links.openSettings).toHaveBeenCalled();
    expect(user.bgLocation).toBe(false);
  });
});

describe('while background location is on', () => {
  test('the updates start at launch', async () => {
    const { device } = await renderToggle({ bgLocation: true });

    expect(device.hasBackgroundUpdates).toBe(true);
  });

  test('turning it off stops the updates', async () => {
    const { result, device } = await renderToggle({ bgLocation: true });

    await runAction(() => result.current.setEnabled(false));

    expect(device.hasBackgroundUpdates).toBe(false);
  });

  test('signing out stops the updates', async () => {
    const { result, device } = await renderToggle({ bgLocation: true });

    await runAction(() => result.current.endSession());

    expect(device.hasBackgroundUpdates).toBe(false);
  });

  test('a second phone without the permission leaves it on', async () => {
    const { user } = await renderToggle({ bgLocation: true, hasPermission: false });

    expect(user.bgLocation).toBe(true);
  });

  test('a withdrawn permission turns it off on resume', async () => {
    const { result, device } = await renderToggle({ bgLocation: true });

    await runAction(() => focusManager.setFocused(false));
    device.hasBackgroundPermission = false;
    await runAction(() => focusManager.setFocused(true));

    expect(result.current.isEnabled).toBe(false);
  });

  test('a permission withdrawn offline turns it off on reconnection', async () => {
    const { result, device } = await renderToggle({ bgLocation: true });

    await runAction(() => onlineManager.setOnline(false));
    device.hasBackgroundPermission = false;
    await runAction(() => onlineManager.setOnline(true));

    expect(result.current.isEnabled).toBe(false);
  });
});
