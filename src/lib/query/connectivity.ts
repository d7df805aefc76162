import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Services, Unsubscribe } from '@/lib/services/types';
import { computeBackoffMs } from '@/lib/utils/backoff';

/**
 * Keeps react-query's online and focus state true to the phone. The app is online when the device
 * has a network and the API answers; an unreachable API is probed until it does.
 */
export function monitorConnectivity({
  api,
  connectivity,
}: Pick<Services, 'api' | 'connectivity'>): Unsubscribe {
  let hasNetwork = true;
  let isApiReachable = true;
  let isProbing = false;
  let isStopped = false;
  let failureCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState() {
    clearTimeout(probeTimer);
    if (isStopped) {
      return;
    }
    onlineManager.setOnline(hasNetwork && isApiReachable);
    if (hasNetwork && !isApiReachable && focusManager.isFocused()) {
      probeTimer = setTimeout(probeApi, computeBackoffMs(failureCount));
    }
  }

  async function probeApi() {
    isProbing = true;
    try {
      await api.checkHealth();
      isApiReachable = true;
      failureCount = 0;
    } catch {
      isApiReachable = false;
      failureCount += 1;
    }
    isProbing = false;
    publishState();
  }

  focusManager.setFocused(AppState.currentState !== 'background');
  const unsubscribeFromApi = api.connection.subscribe('unreachable', () => {
    isApiReachable = false;
    publishState();
  });
  // One slow route is an error on its screen. The app is offline only if the probe fails too.
  const unsubscribeFromTimeouts = api.connection.subscribe('timeout', () => {
    if (isApiReachable && !isProbing) {
      void probeApi();
    }
  });
  const unsubscribeFromNetwork = connectivity.subscribe((isConnected) => {
    hasNetwork = isConnected;
    failureCount = 0;
    publishState();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` behind a system prompt, which is still the foreground.
    focusManager.setFocused(state !== 'background');
    failureCount = 0;
    publishState();
  });

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeFromApi();
    unsubscribeFromTimeouts();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
