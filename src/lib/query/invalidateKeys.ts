import type { InvalidateQueryFilters, QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidates the queries under each of `prefixes`, and resolves once they have been refetched. */
export async function invalidateKeys(
  queryClient: QueryClient,
  prefixes: QueryKey[],
  refetchType?: InvalidateQueryFilters['refetchType'],
): Promise<void> {
  await Promise.all(
    prefixes.map((queryKey) => queryClient.invalidateQueries({ queryKey, refetchType })),
  );
}
