import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Claim, ClaimList } from '@/lib/api/schema';

import { moderationKeys } from './keys';
import { updatePagedItems } from './pagedCache';

/** Adds the claimant of an approved claim to the `managers` of every queued claim of that club. */
export function addClaimantToManagers(queryClient: QueryClient, approvedClaimId: string): void {
  const queryKey = moderationKeys.queue('claims');
  const approvedClaim = queryClient
    .getQueryData<InfiniteData<ClaimList>>(queryKey)
    ?.pages.flatMap((page) => page.items)
    .find((claim) => claim.id === approvedClaimId);

  updatePagedItems<Claim>(queryClient, queryKey, (claims) =>
    claims.map((claim) =>
      claim.club.id === approvedClaim?.club.id
        ? { ...claim, managers: [...(claim.managers ?? []), approvedClaim.claimant] }
        : claim,
    ),
  );
}
