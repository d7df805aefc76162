import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '@/lib/query/persistence';
import type { Services } from '@/lib/services/types';
import { loadPersistedStores } from '@/lib/stores/createPersistedStore';

import { setDataOwner } from './accountData';

/** Reads the stores, the query cache and the token, so that the first render needs no network. */
export async function restoreState(
  services: Services,
  queryClient: QueryClient,
): Promise<{ isSignedIn: boolean }> {
  const [tokenResult] = await Promise.allSettled([
    services.tokenStorage.readToken(),
    loadPersistedStores(),
    // Rejects after it has discarded an unreadable snapshot.
    persistQueryClientRestore({ queryClient, ...createPersistOptions() }),
  ]);
  if (tokenResult.status === 'rejected') {
    // The token may be readable on the next launch, so the account's data stays.
    services.crashReporter.reportError(tokenResult.reason);
    return { isSignedIn: false };
  }
  const token = tokenResult.value;
  services.api.connection.setToken(token);
  if (token === null) {
    await setDataOwner(null, queryClient, services);
  }
  return { isSignedIn: token !== null };
}
