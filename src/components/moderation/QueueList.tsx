import { useEffect, type ComponentType, type ReactElement } from 'react';

import { PagedList } from '@/components/ui/PagedList';
import { loadNextPage, type PagedQuery } from '@/lib/hooks/usePagedQuery';

const MIN_LOADED_ITEM_COUNT = 5;

export interface QueueStates {
  skeleton: ReactElement;
  emptyState: ReactElement;
}

interface QueueListProps<Item> extends QueueStates {
  query: PagedQuery<Item>;
  ItemCard: ComponentType<{ item: Item }>;
}

/** A paged list whose items leave as they are decided. */
export function QueueList<Item extends { id: string }>({
  query,
  ItemCard,
  skeleton,
  emptyState,
}: QueueListProps<Item>) {
  // Deciding from the top empties the loaded pages without any scrolling.
  useEffect(() => {
    if (query.data && query.data.length < MIN_LOADED_ITEM_COUNT && query.fetchStatus === 'idle') {
      void loadNextPage(query);
    }
  }, [query]);

  return (
    <PagedList
      query={query}
      data={query.data}
      // Without the key, a recycled cell would hand a pending decision to another item.
      renderItem={({ item }) => <ItemCard key={item.id} item={item} />}
      skeleton={skeleton}
      emptyState={query.hasNextPage ? skeleton : emptyState}
    />
  );
}
