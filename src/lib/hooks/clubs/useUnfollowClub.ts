import { useTranslation } from 'react-i18next';

import type { ClubSummary } from '@/lib/api/schema';
import { isReminderEnabled } from '@/lib/reminders/parties';
import { useReminderStore } from '@/lib/stores/reminderStore';
import { showToast } from '@/lib/utils/toast';

import { useSetClubRelation } from './useClubRelation';

/** Returns a function that unfollows a club, and says so if that ends a reminder. */
export function useUnfollowClub(): (club: ClubSummary) => void {
  const { t } = useTranslation('reminders');
  const { mutate: setFollow } = useSetClubRelation('follows');

  return ({ id: clubId, name }) => {
    const { parties, areAllEnabled } = useReminderStore.getState();
    const hasReminder = parties.some(
      (party) => party.clubId === clubId && isReminderEnabled(party, areAllEnabled),
    );

    function announceEndedReminders() {
      if (hasReminder) {
        showToast('success', t('unfollowed', { name }));
      }
    }
    setFollow({ clubId, isActive: false }, { onSuccess: announceEndedReminders });
  };
}
