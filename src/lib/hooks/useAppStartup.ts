import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants/typography';
import { monitorConnectivity } from '@/lib/query/connectivity';
import { createPersistOptions } from '@/lib/query/persistence';
import { createQueryClient } from '@/lib/query/queryClient';
import type { Services } from '@/lib/services/types';
import { restoreState } from '@/lib/session/restoreState';

/** Returns null, behind the splash screen, until the fonts and the stored state are loaded. */
export function useAppStartup(services: Services) {
  const [queryClient] = useState(createQueryClient);
  const [restoredState, setRestoredState] = useState<{ isSignedIn: boolean } | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = restoredState !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => monitorConnectivity(services), [services]);

  useEffect(() => {
    void restoreState(services, queryClient).then(setRestoredState);
  }, [services, queryClient]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
      return persistQueryClientSubscribe({ queryClient, ...createPersistOptions() });
    }
  }, [isReady, queryClient]);

  return isReady ? { queryClient, ...restoredState } : null;
}
