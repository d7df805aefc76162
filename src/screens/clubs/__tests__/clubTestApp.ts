import { screen, waitFor } from '@testing-library/react-native';

import type { StoredClub } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import { createTestApp, findHeading } from '@dev/testing/testApp';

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
      await findHeading(club.name);
      await waitFor(() =>
        expect(screen.queryByRole('progressbar', { name: 'Loading' })).not.toBeOnTheScreen(),
      );
    },
  };
}

/** Finds a count or a row of the opening hours. */
export function findGroup(name: string | RegExp) {
  return screen.findByRole('group', { name });
}
