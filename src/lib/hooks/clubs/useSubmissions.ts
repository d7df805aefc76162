import { useServices } from '@/contexts/ServicesContext';
import type { ClaimInput, User } from '@/lib/api/schema';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { useWrite } from '@/lib/hooks/useWrite';
import { clubKeys, moderationKeys, userKeys } from '@/lib/query/keys';

export type SubmissionKind = 'clubs' | 'claims';

/** What a submission or its decision outdates. */
export const SUBMISSION_DEPENDENT_KEYS = [clubKeys.submitted, userKeys.claims, userKeys.profile];

export function countOpenSubmissions({
  pendingClubCount = 0,
  openClaimClubIds = [],
}: User): number {
  return pendingClubCount + openClaimClubIds.length;
}

export function useSubmittedClubs({ enabled } = { enabled: true }) {
  const { api } = useServices();

  return usePagedQuery({
    queryKey: clubKeys.submitted,
    fetchPage: (cursor) => api.clubs.listSubmittedClubs(cursor),
    enabled,
    staleTime: 0,
  });
}

export function useOwnClaims() {
  const { api } = useServices();

  return usePagedQuery({
    queryKey: userKeys.claims,
    fetchPage: (cursor) => api.claims.listOwnClaims(cursor),
    staleTime: 0,
  });
}

export function useCreateClaim() {
  const { api } = useServices();

  return useWrite({
    write: (input: ClaimInput) => api.claims.createClaim(input),
    invalidates: [...SUBMISSION_DEPENDENT_KEYS, moderationKeys.all],
    showsErrorInline: true,
  });
}
