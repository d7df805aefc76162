import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { ApiError } from '@/lib/api/errors';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useConfirm, useOfferSettings } from '@/lib/hooks/useConfirm';
import { useIsInForeground, useIsOnline } from '@/lib/hooks/useConnectivity';
import { useWrite } from '@/lib/hooks/useWrite';
import { setCachedUser } from '@/lib/query/cachedUser';
import { createPersistedStore } from '@/lib/stores/createPersistedStore';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';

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
  const { api, backgroundLocation } = useServices();
  const { t } = useTranslation('background');
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const offerSettings = useOfferSettings();
  const isRecordingDevice = useRecordingStore((state) => state.isRecordingDevice);

  /** Google Play requires the disclosure to precede the system's prompt. */
  async function requestConsent(): Promise<boolean> {
    const hasAgreed = await confirm({
      title: t('disclosure.title'),
      message: t('disclosure.message'),
      confirmLabel: t('disclosure.confirm'),
      cancelLabel: t('cancel'),
      isDestructive: false,
    });
    if (!hasAgreed) {
      return false;
    }
    const isGranted = await backgroundLocation.requestPermission();
    if (!isGranted) {
      await offerSettings({
        title: t('refused.title'),
        message: t('refused.message'),
        cancelLabel: t('cancel'),
      });
    }
    return isGranted;
  }

  const { mutate, isPending } = useWrite({
    async write(bgLocation: boolean) {
      if (!bgLocation || (await requestConsent())) {
        await setCachedUser(queryClient, await api.users.updateUser({ bgLocation }));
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
        await setCachedUser(queryClient, await api.users.updateUser({ bgLocation: false }));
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
