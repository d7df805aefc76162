import type { Api } from '@/lib/api';
import { hasErrorCode } from '@/lib/api/errors';
import type { PendingRevocation, Services, TokenStorage } from '@/lib/services/types';
import { useRecordingStore } from '@/lib/stores/recordingStore';

/** Records the current session for `sendPendingRevocations`. Call it before the session ends. */
export async function queueRevocation(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.readToken();
  if (token !== null) {
    await tokenStorage.savePendingRevocations([
      ...(await tokenStorage.readPendingRevocations()),
      { token, hadBackgroundLocation: useRecordingStore.getState().isRecordingDevice },
    ]);
  }
}

/** Ends each queued session on the server. One that fails stays queued for the next call. */
export async function sendPendingRevocations({
  api,
  tokenStorage,
}: Pick<Services, 'api' | 'tokenStorage'>): Promise<void> {
  for (const revocation of await tokenStorage.readPendingRevocations()) {
    if (await revokeSession(api, revocation)) {
      // The queue can have grown during the request.
      const revocations = await tokenStorage.readPendingRevocations();
      await tokenStorage.savePendingRevocations(
        revocations.filter(({ token }) => token !== revocation.token),
      );
    }
  }
}

/** Resolves to true once the server no longer accepts `token`. */
async function revokeSession(
  api: Api,
  { token, hadBackgroundLocation }: PendingRevocation,
): Promise<boolean> {
  try {
    // Turning `bgLocation` off erases the stored position, and needs the session.
    if (hadBackgroundLocation) {
      await api.users.updateUser({ bgLocation: false }, token);
    }
    await api.auth.signOut(token);
    return true;
  } catch (error) {
    return hasErrorCode(error, 'unauthenticated');
  }
}
