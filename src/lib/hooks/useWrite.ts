import {
  hashKey,
  type MutateOptions,
  onlineManager,
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { createOfflineError, hasErrorCode } from '@/lib/api/errors';
import { invalidateKeys } from '@/lib/query/invalidateKeys';
import { userKeys } from '@/lib/query/keys';
import { showErrorToast } from '@/lib/utils/toast';

interface WriteOptions<Result, Input> extends Omit<
  UseMutationOptions<Result, Error, Input>,
  'mutationFn'
> {
  write: (input: Input) => Promise<Result>;
  /** Prefixes of the queries that a successful write outdates. */
  invalidates?: QueryKey[];
  /** Leaves a refusal to the form that shows it. Being offline is always a toast. */
  showsErrorInline?: boolean;
}

/**
 * The mutation behind every write. It refuses to run offline, ignores a repeat of the input that
 * is being sent, and reports failure in a toast.
 */
export function useWrite<Result, Input = void>({
  write,
  invalidates = [],
  showsErrorInline = false,
  ...options
}: WriteOptions<Result, Input>) {
  const queryClient = useQueryClient();
  const pendingInputHash = useRef<string>(null);

  const mutation = useMutation<Result, Error, Input>({
    ...options,
    mutationFn: (input) =>
      onlineManager.isOnline() ? write(input) : Promise.reject(createOfflineError()),
    onSuccess: async (...parameters) => {
      await options.onSuccess?.(...parameters);
      void invalidateKeys(queryClient, invalidates);
    },
    onError: (error, ...parameters) => {
      const needsToast = showsErrorInline
        ? hasErrorCode(error, 'offline')
        : !hasErrorCode(error, 'cancelled');
      if (needsToast) {
        showErrorToast(error);
      }
      // The user may have lost a role, which screens read from the profile.
      if (hasErrorCode(error, 'forbidden')) {
        void invalidateKeys(queryClient, [userKeys.profile]);
      }
      return options.onError?.(error, ...parameters);
    },
    onSettled: (...parameters) => {
      pendingInputHash.current = null;
      return options.onSettled?.(...parameters);
    },
  });

  // `isPending` disables a button only at the next render, and never the keyboard's return key.
  function mutate(input: Input, callbacks?: MutateOptions<Result, Error, Input>) {
    const inputHash = hashKey([input]);
    // A `scope` queues every call on purpose.
    if (options.scope || inputHash !== pendingInputHash.current) {
      pendingInputHash.current = inputHash;
      mutation.mutate(input, callbacks);
    }
  }

  return { ...mutation, mutate };
}

/** For a step that only leads to a write, such as opening a form. Shows the toast when offline. */
export function checkOnline(): boolean {
  if (!onlineManager.isOnline()) {
    showErrorToast(createOfflineError());
  }
  return onlineManager.isOnline();
}
