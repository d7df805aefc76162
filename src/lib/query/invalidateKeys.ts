import type { InvalidateQueryFilters, Query, QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidates the queries under each of `prefixes`, and resolves once they have been refetched. */
export async function invalidateKeys(
  queryClient: QueryClient,
  prefixes: QueryKey[],
  refetchType?: InvalidateQueryFilters['refetchType'],
): Promise<void> {
  const invalidateQueries = (selection: Query[]) =>
    queryClient.invalidateQueries({ predicate: (query) => selection.includes(query), refetchType });
  const queries = prefixes.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
  // react-query restarts a refetch, but lets a first load finish and treats its response as fresh.
  const loadingQueries = queries.filter(
    ({ state }) => state.fetchStatus === 'fetching' && state.data === undefined,
  );

  await invalidateQueries(queries);
  await invalidateQueries(loadingQueries);
}
