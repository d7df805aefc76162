import { AchievementCelebration } from '@/components/badges/AchievementCelebration';
import { useBackgroundLocationSync } from '@/lib/hooks/useBackgroundLocation';
import { useInterruptedPickRecovery } from '@/lib/hooks/useClubImagePick';
import { useLiveSocket } from '@/lib/hooks/useLiveUpdates';
import { useRejectedSessionRedirect } from '@/lib/hooks/useRejectedSessionRedirect';
import { useReminderSync } from '@/lib/hooks/useReminderSync';
import { useDisplayNamePrompt } from '@/lib/hooks/useSignInFlow';
import { useSystemAppearance } from '@/lib/hooks/useSystemAppearance';

/** What runs for as long as the app does, whichever screen is open. */
export function AppEffects() {
  useRejectedSessionRedirect();
  useDisplayNamePrompt();
  useSystemAppearance();
  useLiveSocket();
  useInterruptedPickRecovery();
  useReminderSync();
  useBackgroundLocationSync();

  return <AchievementCelebration />;
}
