import type { ConnectivityService } from '@/lib/services/types';

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    function reportState() {
      listener(navigator.onLine);
    }

    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
