import { QueryObserver } from '@tanstack/react-query';

import { createDeferred } from '@dev/testing/requests';

import { invalidateKeys } from '../invalidateKeys';
import { clubKeys } from '../keys';
import { createQueryClient } from '../queryClient';

/** Mounts a query whose first request stays unanswered until `firstResponse` is resolved. */
function observeFavourites() {
  const queryClient = createQueryClient();
  const firstResponse = createDeferred<string>();
  const queryFn = jest.fn(async () => 'after the write').mockReturnValueOnce(firstResponse.promise);
  const observer = new QueryObserver(queryClient, { queryKey: clubKeys.favourites, queryFn });
  observer.subscribe(() => {});
  return { queryClient, firstResponse, queryFn, observer };
}

test('a first load that started before the invalidation is repeated', async () => {
  const { queryClient, firstResponse } = observeFavourites();

  const invalidation = invalidateKeys(queryClient, [clubKeys.lists]);
  firstResponse.resolve('before the write');
  await invalidation;

  expect(queryClient.getQueryData(clubKeys.favourites)).toBe('after the write');
});

test('a loaded query under two of the prefixes is refetched once', async () => {
  const { queryClient, firstResponse, queryFn, observer } = observeFavourites();
  firstResponse.resolve('before the write');
  await observer.refetch();
  queryFn.mockClear();

  await invalidateKeys(queryClient, [clubKeys.all, clubKeys.lists]);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
