import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { loadNextPage, type PagedQuery } from '@/lib/hooks/usePagedQuery';

import { Button } from './Button';
import { QueryFallback } from './QueryFallback';
import { Spinner } from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Row> extends Omit<FlashListProps<Row>, 'keyExtractor'> {
  ref?: Ref<FlashListRef<Row>>;
  /** Supplies the loading, error and paging state. `data` holds its items, or rows made of them. */
  query: PagedQuery<unknown>;
  skeleton: ReactNode;
  emptyState: ReactElement;
}

/** A virtualised list with every state, paging and pull to refresh. */
export function PagedList<Row extends { id: string }>({
  query,
  skeleton,
  emptyState,
  ...props
}: PagedListProps<Row>) {
  const bottomClearance = useBottomClearance();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <FlashList
      keyExtractor={(row) => row.id}
      // By default a row that is inserted at the top would arrive out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<PagingFooter query={query} />}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomClearance }}
      {...props}
    />
  );
}

export function PagingFooter({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return <Spinner style={styles.footer} />;
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Button
        size="small"
        variant="secondary"
        label={t('actions.loadMore')}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', padding: spacing.lg },
});
