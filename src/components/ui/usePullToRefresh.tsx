import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { checkOnline } from '@/lib/hooks/useWrite';

/** Returns the `refreshControl` of a list. It spins for a pull, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    if (checkOnline()) {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    }
  }

  return (
    <RefreshControl
      // A refetch waits for the connection to return.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.controlBackground}
    />
  );
}
