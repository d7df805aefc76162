import { useTranslation } from 'react-i18next';

import type { ClubSummary } from '@/lib/api/schema';
import { useReminderStore } from '@/lib/stores/reminderStore';
import { showToast } from '@/lib/utils/toast';

import { useSetClubRelation } from './useClubRelation';

/** Returns a function that unfollows a club, and says so if that ends a reminder that the user set. */
export function useUnfollowClub(): (club: ClubSummary) => void {
  const { t } = useTranslation('reminders');
  const { mutate: setFollow } = useSetClubRelation('follows');

  return ({ id: clubId, name }) => {
    const { parties } = useReminderStore.getState();
    const hasReminder = parties.some((party) => party.clubId === clubId && party.isEnabled);

    function announceEndedReminders() {
      if (hasReminder) {
        showToast('success', t('unfollowed', { name }));
      }
    }
    setFollow({ clubId, isActive: false }, { onSuccess: announceEndedReminders });
  };
}
