import { hasErrorCode } from '@/lib/api/errors';
import type { Services } from '@/lib/services/types';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';
import { roundCoordinates } from '@/lib/utils/distance';

import { COARSE_DECIMAL_COUNT, shouldRecordLocation, type LocationRecord } from './recordingRule';

/**
 * Sends the coarse position of `record` to the server and saves the recommendations for it.
 * It can run without the app's views, so it loads the token and the store itself.
 */
export async function recordLocation(
  record: LocationRecord,
  {
    api,
    tokenStorage,
    backgroundLocation,
  }: Pick<Services, 'api' | 'tokenStorage' | 'backgroundLocation'>,
): Promise<void> {
  const token = await tokenStorage.readToken();
  if (!token) {
    return backgroundLocation.stopUpdates();
  }
  await useSavedRecommendationsStore.persist.rehydrate();
  if (!shouldRecordLocation(useSavedRecommendationsStore.getState().saved, record)) {
    return;
  }

  api.connection.setToken(token);
  const coarsePosition = roundCoordinates(record.position, COARSE_DECIMAL_COUNT);
  try {
    const user = await api.users.updateUser({ lastLocation: coarsePosition });
    // The member can turn the setting off on another device.
    if (!user.bgLocation) {
      return await backgroundLocation.stopUpdates();
    }
    const list = await api.clubs.listRecommendedClubs(coarsePosition);
    // A sign-out during the requests must not leave this account's list to the next one.
    if ((await tokenStorage.readToken()) === token) {
      useSavedRecommendationsStore.setState({ saved: { ...record, list } });
    }
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) {
      await backgroundLocation.stopUpdates();
    } else if (!hasErrorCode(error, 'offline', 'timeout', 'unavailable')) {
      throw error;
    }
  }
}
