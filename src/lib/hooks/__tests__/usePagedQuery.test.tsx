import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Page } from '@/lib/api/types';
import { createQueryClient } from '@/lib/query/queryClient';
import { createDeferred } from '@dev/testing/requests';

import { loadNextPage, usePagedQuery } from '../usePagedQuery';

test('a page that is requested during a refetch follows the refetched pages', async () => {
  const queryClient = createQueryClient();
  const refetchedPage = createDeferred<Page<string>>();
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ['outdated'], nextCursor: '2' })
    .mockReturnValueOnce(refetchedPage.promise)
    .mockResolvedValueOnce({ items: ['second'] });
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['items'], fetchPage }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.data).toEqual(['outdated']));
  void queryClient.invalidateQueries();
  await waitFor(() => expect(result.current.isRefetching).toBe(true));

  void loadNextPage(result.current);
  await act(async () => refetchedPage.resolve({ items: ['refetched'], nextCursor: '2' }));

  await waitFor(() => expect(result.current.data).toEqual(['refetched', 'second']));
});
