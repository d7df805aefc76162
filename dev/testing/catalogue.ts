import type { Claim } from '@/lib/api/schema';
import type { FakeDatabase, StoredClub } from '@dev/fake-api/database';
import { getTimestamp, insertClub } from '@dev/fake-api/factories';
import type { TestApp } from '@dev/testing/testApp';

import { createTestApp, pressControl } from './testApp';

export function insertClaim(
  database: FakeDatabase,
  fields: Partial<Claim> & Pick<Claim, 'club' | 'claimant'>,
): Claim {
  const claim: Claim = {
    id: database.createId(),
    note: 'I run this club.',
    status: 'open',
    createdAt: getTimestamp(),
    ...fields,
  };
  database.claims.push(claim);
  return claim;
}

/** Returns an app whose member manages the club Tresor. */
export function createManagerApp(clubFields: Partial<StoredClub> = {}) {
  const app = createTestApp();
  const club = insertClub(app.database, { name: 'Tresor', ...clubFields });
  const user = app.signInAsMember({ role: 'manager', managedClubIds: [club.id] });
  return { app, club, user };
}

export async function openManagedClub(app: TestApp): Promise<void> {
  await app.launch('profile');
  await pressControl(/^Manager console/);
  await pressControl('Manage Tresor');
}
