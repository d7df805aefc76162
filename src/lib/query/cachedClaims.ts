import type { QueryClient } from '@tanstack/react-query';

import type { Claim } from '@/lib/api/schema';

import { moderationKeys } from './keys';
import { listPagedItems, updatePagedItems } from './pagedCache';

/** Adds the claimant of an approved claim to the `managers` of every queued claim of that club. */
export function addClaimantToManagers(queryClient: QueryClient, approvedClaimId: string): void {
  const queryKey = moderationKeys.queue('claims');
  const approvedClaim = listPagedItems<Claim>(queryClient, queryKey).find(
    (claim) => claim.id === approvedClaimId,
  );

  updatePagedItems<Claim>(queryClient, queryKey, (claims) =>
    claims.map((claim) =>
      claim.club.id === approvedClaim?.club.id
        ? { ...claim, managers: [...(claim.managers ?? []), approvedClaim.claimant] }
        : claim,
    ),
  );
}
