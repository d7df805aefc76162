import { AchievementCelebration } from '@/components/badges/AchievementCelebration';
import { useRejectedSessionRedirect } from '@/lib/hooks/account/useRejectedSessionRedirect';
import { useDisplayNamePrompt } from '@/lib/hooks/account/useSignInFlow';
import { useDecisionPolling } from '@/lib/hooks/clubs/useDecisionPolling';
import { useReminderSync } from '@/lib/hooks/events/useReminderSync';
import { useBackgroundLocationSync } from '@/lib/hooks/location/useBackgroundLocationSync';
import { useInterruptedPickRecovery } from '@/lib/hooks/photos/useInterruptedPickRecovery';
import { useLiveSocket } from '@/lib/hooks/useLiveUpdates';
import { useSystemAppearance } from '@/lib/hooks/useSystemAppearance';

/** What runs for as long as the app does, whichever screen is open. */
export function AppEffects() {
  useRejectedSessionRedirect();
  useDisplayNamePrompt();
  useSystemAppearance();
  useLiveSocket();
  useDecisionPolling();
  useInterruptedPickRecovery();
  useReminderSync();
  useBackgroundLocationSync();

  return <AchievementCelebration />;
}
