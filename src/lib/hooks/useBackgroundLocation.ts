import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { ApiError } from '@/lib/api/errors';
import { userKeys } from '@/lib/query/keys';
import { createPersistedStore } from '@/lib/stores/createPersistedStore';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';

import { useIsInForeground, useIsOnline } from './useConnectivity';
import { useCurrentUser } from './useCurrentUser';
import { useWrite } from './useWrite';

/** The setting belongs to the account. A second phone without the permission must not turn it off. */
const useRecordingStore = createPersistedStore(
  'backgroundRecording',
  { isRecordingDevice: false },
  'account',
);

interface BackgroundLocationToggle {
  isAvailable: boolean;
  isEnabled: boolean;
  isChanging: boolean;
  setEnabled: (value: boolean) => void;
}

/** Changes `user.bgLocation`. `useBackgroundLocationSync` then starts or stops the updates. */
export function useBackgroundLocationToggle(): BackgroundLocationToggle {
  const { api, backgroundLocation, dialogs, links } = useServices();
  const { t } = useTranslation('background');
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const isRecordingDevice = useRecordingStore((state) => state.isRecordingDevice);

  function showDialog(name: 'disclosure' | 'refused'): Promise<boolean> {
    return dialogs.confirm({
      title: t(`${name}.title`),
      message: t(`${name}.message`),
      confirmLabel: t(`${name}.confirm`),
      cancelLabel: t(`${name}.cancel`),
      isDestructive: false,
    });
  }

  /** Google Play requires the disclosure to precede the system's prompt. */
  async function requestConsent(): Promise<boolean> {
    if (!(await showDialog('disclosure'))) {
      return false;
    }
    const isGranted = await backgroundLocation.requestPermission();
    if (!isGranted && (await showDialog('refused'))) {
      await links.openSettings();
    }
    return isGranted;
  }

  const { mutate, isPending } = useWrite({
    async write(bgLocation: boolean) {
      if (!bgLocation || (await requestConsent())) {
        queryClient.setQueryData(userKeys.profile, await api.users.updateUser({ bgLocation }));
        useRecordingStore.setState({ isRecordingDevice: bgLocation });
      }
    },
  });

  return {
    isAvailable: backgroundLocation.isAvailable,
    isEnabled: isRecordingDevice && user?.bgLocation === true,
    isChanging: isPending,
    setEnabled: (value) => mutate(value),
  };
}

/**
 * Runs the device's location updates exactly while `user.bgLocation` is on, and turns that setting
 * off when the permission is withdrawn. Mount it once.
 */
export function useBackgroundLocationSync(): void {
  const { api, backgroundLocation, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { isSignedIn } = useSession();
  const user = useCurrentUser();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const isRecordingDevice = useRecordingStore((state) => state.isRecordingDevice);
  // Undefined while a member's profile loads, which changes nothing.
  const isEnabled = isSignedIn ? user?.bgLocation : false;

  useEffect(() => {
    if (isEnabled === false) {
      useSavedRecommendationsStore.setState({ saved: null });
      useRecordingStore.setState({ isRecordingDevice: false });
      backgroundLocation.stopUpdates().catch(crashReporter.reportError);
    }
  }, [backgroundLocation, crashReporter, isEnabled]);

  useEffect(() => {
    if (!isEnabled || !isInForeground) {
      return;
    }
    let isCancelled = false;

    async function applyPermission() {
      const hasPermission = await backgroundLocation.hasPermission();
      if (isCancelled) {
        return;
      }
      if (hasPermission) {
        useRecordingStore.setState({ isRecordingDevice: true });
        return backgroundLocation.startUpdates();
      }
      await backgroundLocation.stopUpdates();
      if (isOnline && isRecordingDevice) {
        queryClient.setQueryData(
          userKeys.profile,
          await api.users.updateUser({ bgLocation: false }),
        );
      }
    }

    applyPermission().catch((error: unknown) => {
      // A failed request is repeated at the next resume or reconnection.
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [
    api,
    backgroundLocation,
    crashReporter,
    queryClient,
    isEnabled,
    isInForeground,
    isOnline,
    isRecordingDevice,
  ]);
}
