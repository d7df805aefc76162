import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/lib/services/types';
import { createPersistedStore, resetPersistedStores } from '@/lib/stores/createPersistedStore';

/** Whose data the query cache, the account stores and the photo drafts hold. */
const ownerStore = createPersistedStore<{ userId: string | null }>(
  'accountOwner',
  { userId: null },
  'account',
);

export async function eraseAccountData(
  queryClient: QueryClient,
  { files, crashReporter }: Services,
): Promise<void> {
  queryClient.getMutationCache().clear();
  // `reset` also empties the queries that mounted screens observe, which `clear` would not.
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => query.reset());
  resetPersistedStores('account');
  await files.deleteAccountFiles().catch(crashReporter.reportError);
}

/** Records `userId`, or null for a guest, as the owner, and erases the data of any other account. */
export async function setDataOwner(
  userId: string | null,
  queryClient: QueryClient,
  services: Services,
): Promise<void> {
  const previousUserId = ownerStore.getState().userId;
  if (previousUserId !== null && previousUserId !== userId) {
    await eraseAccountData(queryClient, services);
  }
  ownerStore.setState({ userId });
}
