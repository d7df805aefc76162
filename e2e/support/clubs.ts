import { randomInt } from 'node:crypto';

import { createApi } from '@/lib/api';
import type { Club, ClubInput, ClubSummary, Coordinates } from '@/lib/api/schema';

import { createMember, signInToDemoAccount, type Account } from './accounts';
import { API_URL } from './addresses';

/** Among the demo clubs. */
export const BERLIN = { lat: 52.51, lng: 13.42 };

/** Returns a position in Siberia with no club within 50 km, so that a test has the map to itself. */
export async function findEmptyArea(): Promise<Coordinates> {
  const position = { lat: randomInt(50, 70), lng: 2 * randomInt(35, 70) };
  const { items } = await createApi(API_URL).clubs.listClubPins(position);
  return items.length === 0 ? position : findEmptyArea();
}

/** A new member adds the club, and the moderator approves it. */
export async function createApprovedClub(input: Partial<ClubInput> = {}): Promise<Club> {
  const [creator, moderator, position] = await Promise.all([
    createMember(),
    signInToDemoAccount('moderator'),
    findEmptyArea(),
  ]);
  const { id } = await creator.api.clubs.createClub({
    name: 'Polar Night',
    address: 'Lenina 1',
    ...position,
    ...input,
  });
  await moderator.api.moderation.approveClub(id);
  return creator.api.clubs.getClub(id);
}

/** A new member claims the club, and the moderator approves the claim. */
export async function createManager(clubId: string): Promise<Account> {
  const [manager, moderator] = await Promise.all([
    createMember('Test Manager'),
    signInToDemoAccount('moderator'),
  ]);
  const claim = await manager.api.claims.createClaim({ clubId, note: 'I run this club.' });
  await moderator.api.moderation.approveClaim(claim.id);
  return manager;
}

export async function findDemoClub(name: string): Promise<ClubSummary> {
  const { items } = await createApi(API_URL).clubs.searchClubs({ q: name, ...BERLIN });
  if (!items[0]) {
    throw new Error(`dev/seed has no club named ${name}`);
  }
  return items[0];
}
