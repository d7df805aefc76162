import { useBackgroundLocationSync } from '@/lib/hooks/useBackgroundLocation';
import { useLiveSocket } from '@/lib/hooks/useLiveUpdates';
import { useRejectedSessionRedirect } from '@/lib/hooks/useRejectedSessionRedirect';

/** What runs for as long as the app does, whichever screen is open. */
export function AppEffects() {
  useRejectedSessionRedirect();
  useLiveSocket();
  useBackgroundLocationSync();

  return null;
}
