import { act, screen, waitFor } from '@testing-library/react-native';

import type { StoredClub } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import { createTestApp } from '@dev/testing/testApp';

/** A test app with the club Kesselraum. */
export function createClubTestApp(fields: Partial<StoredClub> = {}) {
  const app = createTestApp();
  const club = insertClub(app.database, { name: 'Kesselraum', ...fields });

  return {
    ...app,
    club,

    /** Launches the app on Club detail, and waits until the club has loaded. */
    async launchOnClub(): Promise<void> {
      await app.launch(`clubs/${club.id}`);
      await screen.findByRole('heading', { name: club.name });
      await waitFor(() =>
        expect(screen.queryByRole('progressbar', { name: 'Loading' })).not.toBeOnTheScreen(),
      );
    },

    async setConnected(isConnected: boolean): Promise<void> {
      await act(async () => app.device.setConnected(isConnected));
    },
  };
}

/** Finds a count or a row of the opening hours. */
export function findGroup(name: string | RegExp) {
  return screen.findByRole('group', { name });
}

/** Stands in for a request that is never answered. */
export function stallRequest(): Promise<never> {
  return new Promise(() => {});
}
