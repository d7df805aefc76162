import { onlineManager, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { UseMutationOptions } from '@tanstack/react-query';

import { createOfflineError, hasErrorCode } from '@/lib/api/errors';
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

/** The mutation behind every write: it refuses to run offline, and reports failure in a toast. */
export function useWrite<Result, Input = void>({
  write,
  invalidates = [],
  showsErrorInline = false,
  ...options
}: WriteOptions<Result, Input>) {
  const queryClient = useQueryClient();

  return useMutation<Result, Error, Input>({
    ...options,
    mutationFn: (input) =>
      onlineManager.isOnline() ? write(input) : Promise.reject(createOfflineError()),
    onSuccess: async (...parameters) => {
      await options.onSuccess?.(...parameters);
      invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    },
    onError: (error, ...parameters) => {
      const needsToast = showsErrorInline
        ? hasErrorCode(error, 'offline')
        : !hasErrorCode(error, 'cancelled');
      if (needsToast) {
        showErrorToast(error);
      }
      return options.onError?.(error, ...parameters);
    },
  });
}

/** For a step that only leads to a write, such as opening a form. Shows the toast when offline. */
export function checkOnline(): boolean {
  if (!onlineManager.isOnline()) {
    showErrorToast(createOfflineError());
  }
  return onlineManager.isOnline();
}
