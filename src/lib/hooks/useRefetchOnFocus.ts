import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Refetches the queries under each of `prefixes` whenever the screen comes into view, except those
 * that are being fetched already. `prefixes` must keep its identity between renders.
 */
export function useRefetchOnFocus(prefixes: QueryKey[]): void {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      for (const queryKey of prefixes) {
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    }, [queryClient, prefixes]),
  );
}
