import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Claim } from '@/lib/api/schema';
import type { FakeDatabase, StoredClub } from '@dev/fake-api/database';
import { getTimestamp, insertClub } from '@dev/fake-api/factories';

import { createTestApp, pressControl } from './testApp';

export type TestApp = ReturnType<typeof createTestApp>;

/** Waits for the text field or the date picker, and sets its value. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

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
