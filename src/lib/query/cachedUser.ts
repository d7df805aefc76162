import type { QueryClient } from '@tanstack/react-query';

import type { User } from '@/lib/api/schema';

import { userKeys } from './keys';

export function getCachedUser(queryClient: QueryClient): User | undefined {
  return queryClient.getQueryData<User>(userKeys.profile);
}

/** Stores the `user` that a write returned, unless their session has ended in the meantime. */
export async function setCachedUser(queryClient: QueryClient, user: User): Promise<void> {
  if (getCachedUser(queryClient)?.id !== user.id) {
    return;
  }
  // A slow response from before the write would restore the old values.
  await queryClient.cancelQueries({ queryKey: userKeys.profile });
  queryClient.setQueryData(userKeys.profile, user);
}
