import { ApiError } from '@/lib/api/errors';
import type { Claim } from '@/lib/api/schema';

import { requireItem, type FakeContext, type FakeResource } from './context';
import { getTimestamp, toPublicUser } from './factories';

// What members ask for about clubs and other users: claims, reports and blocks.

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

export function createFakeReports(context: FakeContext): FakeResource<'reports'> {
  const { database } = context;

  return {
    createReport(input) {
      const reporterId = context.requireUser().id;
      const report = {
        ...input,
        id: database.createId(),
        reporterId,
        status: 'open' as const,
        createdAt: getTimestamp(),
      };
      database.reports.push(report);
      return report;
    },
  };
}

export function createFakeBlocks(context: FakeContext): FakeResource<'blocks'> {
  function removeBlock(userId: string) {
    const user = context.requireUser();
    user.blockedUserIds = user.blockedUserIds.filter((id) => id !== userId);
  }

  return {
    listBlocks: () => ({
      items: context
        .requireUser()
        .blockedUserIds.map((id) => toPublicUser(requireItem(context.database.users, id))),
    }),
    addBlock(userId) {
      removeBlock(userId);
      context.requireUser().blockedUserIds.unshift(userId);
    },
    removeBlock,
  };
}
