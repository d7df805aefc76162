import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { ApiError } from '@/lib/api/errors';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useIsInForeground, useIsOnline } from '@/lib/hooks/useConnectivity';
import { setCachedUser } from '@/lib/query/cachedUser';
import { useRecordingStore } from '@/lib/stores/recordingStore';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';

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
