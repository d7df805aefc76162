import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';

/** Returns the items of every cached page of the list at `queryKey`. */
export function listPagedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  const pages = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey)?.pages ?? [];
  return pages.flatMap((page) => page.items);
}

/** Replaces the items of each page of every paged list under `queryKey`, without a request. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** Drops the matching items from every paged list under `queryKey`, without a request. */
export function removePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isRemoved: (item: Item) => boolean,
): void {
  updatePagedItems<Item>(queryClient, queryKey, (items) =>
    items.filter((item) => !isRemoved(item)),
  );
}
