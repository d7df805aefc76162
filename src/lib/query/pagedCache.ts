import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';

/** Drops the matching items from every paged list under `queryKey`, without a request. */
export function removePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isRemoved: (item: Item) => boolean,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => !isRemoved(item)),
        })),
      },
  );
}
