import { screen } from '@testing-library/react-native';

import type { StoredClub, StoredUser } from '@dev/fake-api/database';
import { insertClub, insertRating } from '@dev/fake-api/factories';
import { createTestApp, pressControl } from '@dev/testing/testApp';

/** A test app with the member Mara signed in. */
export function createProfileApp(userFields: Partial<StoredUser> = {}) {
  const app = createTestApp();
  const user = app.signInAsMember({ displayName: 'Mara', ...userFields });

  return {
    ...app,
    user,

    insertFavourite(clubFields: Partial<StoredClub> = {}): StoredClub {
      const club = insertClub(app.database, { favCount: 1, ...clubFields });
      user.favouriteClubIds.push(club.id);
      return club;
    },

    insertRatedClub(clubFields: Partial<StoredClub> = {}, text = ''): StoredClub {
      const club = insertClub(app.database, clubFields);
      insertRating(app.database, { clubId: club.id, author: user, text });
      return club;
    },

    /** Launches on the Profile tab, and presses each of `buttonNames` in turn. */
    async openFromProfile(...buttonNames: (string | RegExp)[]): Promise<void> {
      await app.launch('profile');
      await screen.findByText('Your night map');
      for (const buttonName of buttonNames) {
        await pressControl(buttonName);
      }
    },
  };
}
