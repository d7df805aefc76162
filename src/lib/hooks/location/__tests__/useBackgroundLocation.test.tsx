import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { UserInput } from '@/lib/api/schema';
import { userKeys } from '@/lib/query/keys';
import type { Services } from '@/lib/services/types';

import { useBackgroundLocationSync, useBackgroundLocationToggle } from '../useBackgroundLocation';

let mockIsSignedIn: boolean;

jest.mock('@/contexts/SessionContext', () => ({
  useSession: () => ({ isSignedIn: mockIsSignedIn }),
}));

/** Runs `action`, then every promise and query notification that follows from it. */
async function runAction(action?: () => void): Promise<void> {
  await act(async () => action?.());
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function renderToggle({ bgLocation = false, hasPermission = true }) {
  const device = { hasPermission, isUpdating: false };
  const services = {
    api: { users: { updateUser: jest.fn(async (input: UserInput) => input) } },
    backgroundLocation: {
      hasPermission: async () => device.hasPermission,
      requestPermission: jest.fn(async () => device.hasPermission),
      startUpdates: async () => (device.isUpdating = true),
      stopUpdates: async () => (device.isUpdating = false),
    },
    dialogs: { confirm: jest.fn(async () => true) },
    links: { openSettings: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  };
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  queryClient.setQueryData(userKeys.profile, { bgLocation });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services as unknown as Services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  }

  const { result, rerender } = renderHook(
    () => {
      useBackgroundLocationSync();
      return useBackgroundLocationToggle();
    },
    { wrapper: Providers },
  );
  await runAction();
  return { toggle: result, rerender, device, services };
}

beforeEach(() => {
  mockIsSignedIn = true;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

describe('turning background location on', () => {
  test('saves the setting and starts the updates', async () => {
    const { toggle, device, services } = await renderToggle({ bgLocation: false });

    await runAction(() => toggle.current.setEnabled(true));

    expect(services.api.users.updateUser).toHaveBeenCalledWith({ bgLocation: true });
    expect(device.isUpdating).toBe(true);
  });

  test('explains the battery cost', async () => {
    const { toggle, services } = await renderToggle({ bgLocation: false });

    await runAction(() => toggle.current.setEnabled(true));

    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('battery') }),
    );
  });

  test('requests no permission when the disclosure is declined', async () => {
    const { toggle, services } = await renderToggle({ bgLocation: false });
    services.dialogs.confirm.mockResolvedValue(false);

    await runAction(() => toggle.current.setEnabled(true));

    expect(services.backgroundLocation.requestPermission).not.toHaveBeenCalled();
  });

  test('offers the settings instead of saving when the permission is refused', async () => {
    const { toggle, device, services } = await renderToggle({ bgLocation: false });
    device.hasPermission = false;

    await runAction(() => toggle.current.setEnabled(true));

    expect(services.links.openSettings).toHaveBeenCalled();
    expect(services.api.users.updateUser).not.toHaveBeenCalled();
  });
});

describe('while background location is on', () => {
  test('the updates start at launch', async () => {
    const { device } = await renderToggle({ bgLocation: true });

    expect(device.isUpdating).toBe(true);
  });

  test('turning it off stops the updates', async () => {
    const { toggle, device } = await renderToggle({ bgLocation: true });

    await runAction(() => toggle.current.setEnabled(false));

    expect(device.isUpdating).toBe(false);
  });

  test('signing out stops the updates', async () => {
    const { rerender, device } = await renderToggle({ bgLocation: true });

    mockIsSignedIn = false;
    await runAction(() => rerender(undefined));

    expect(device.isUpdating).toBe(false);
  });

  test('a second phone without the permission leaves it on', async () => {
    const { services } = await renderToggle({ bgLocation: true, hasPermission: false });

    expect(services.api.users.updateUser).not.toHaveBeenCalled();
  });

  test('a withdrawn permission turns it off on resume', async () => {
    const { toggle, device } = await renderToggle({ bgLocation: true });

    await runAction(() => focusManager.setFocused(false));
    device.hasPermission = false;
    await runAction(() => focusManager.setFocused(true));

    expect(toggle.current.isEnabled).toBe(false);
  });

  test('a permission withdrawn offline turns it off on reconnection', async () => {
    const { toggle, device } = await renderToggle({ bgLocation: true });

    await runAction(() => onlineManager.setOnline(false));
    device.hasPermission = false;
    await runAction(() => onlineManager.setOnline(true));

    expect(toggle.current.isEnabled).toBe(false);
  });
});
