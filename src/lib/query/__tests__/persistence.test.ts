import { dehydrate, type QueryClient } from '@tanstack/react-query';

import { clubKeys, moderationKeys, userKeys } from '../keys';
import { createPersistOptions, serializeCache } from '../persistence';
import { createQueryClient } from '../queryClient';

function createSnapshot(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, createPersistOptions().dehydrateOptions);
  return serializeCache({ timestamp: 0, buster: '', clientState });
}

function createOverfullClient() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(userKeys.profile, { displayName: 'Mara' }, { updatedAt: 1 });
  for (let index = 0; index < 200; index += 1) {
    queryClient.setQueryData(
      clubKeys.detail(`club-${index}`),
      { name: '夜'.repeat(4000) },
      { updatedAt: index + 2 },
    );
  }
  return queryClient;
}

async function createClientAfterFailedRefetch() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(userKeys.profile, { displayName: 'Mara' });
  await queryClient.prefetchQuery({
    queryKey: userKeys.profile,
    queryFn: () => Promise.reject({ headers: { Authorization: 'Bearer secret' } }),
    staleTime: 0,
  });
  return queryClient;
}

test('the snapshot stays under 1 MB', () => {
  expect(Buffer.byteLength(createSnapshot(createOverfullClient()))).toBeLessThan(1_000_000);
});

test('a full snapshot keeps the profile although it is the oldest query', () => {
  expect(createSnapshot(createOverfullClient()).includes('Mara')).toBe(true);
});

test('a full snapshot drops the club that was viewed first, not last', () => {
  const snapshot = createSnapshot(createOverfullClient());

  expect([snapshot.includes('"club-0"'), snapshot.includes('"club-199"')]).toEqual([false, true]);
});

test('data survives a failed refetch', async () => {
  expect(createSnapshot(await createClientAfterFailedRefetch())).toContain('Mara');
});

test('the error of a failed refetch is not stored', async () => {
  expect(createSnapshot(await createClientAfterFailedRefetch())).not.toContain('secret');
});

test('the moderation queue is not stored', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(moderationKeys.queue('reports'), { text: 'Reported text' });

  expect(createSnapshot(queryClient)).not.toContain('Reported text');
});
