import type { QueryClient } from '@tanstack/react-query';

import type { User } from '@/lib/api/schema';

import { userKeys } from './keys';

/** Stores the `user` that a write returned. */
export async function setCachedUser(queryClient: QueryClient, user: User): Promise<void> {
  // A slow response from before the write would restore the old values.
  await queryClient.cancelQueries({ queryKey: userKeys.profile });
  queryClient.setQueryData(userKeys.profile, user);
}
