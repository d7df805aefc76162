import { ApiError } from '@/lib/api/errors';
import type { Claim } from '@/lib/api/schema';

import type { FakeContext, FakeResource } from './context';
import { getTimestamp, toPublicUser } from './factories';

export function createFakeClaims(context: FakeContext): FakeResource<'claims'> {
  const { database } = context;
  const listOwnClaims = () =>
    database.claims.filter((claim) => claim.claimant.id === context.requireUser().id);

  return {
    listOwnClaims: () => ({ items: listOwnClaims().reverse() }),
    createClaim({ clubId, note }) {
      if (listOwnClaims().some((claim) => claim.club.id === clubId && claim.status === 'open')) {
        throw new ApiError('conflict', 'You have already claimed this club.');
      }
      const claim: Claim = {
        id: database.createId(),
        club: context.requireClub(clubId),
        claimant: toPublicUser(context.requireUser()),
        note,
        status: 'open',
        createdAt: getTimestamp(),
      };
      database.claims.push(claim);
      return claim;
    },
  };
}
