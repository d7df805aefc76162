import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { useSetClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { useOfferSettings } from '@/lib/hooks/useConfirm';
import { getCachedUser } from '@/lib/query/cachedUser';
import { getReminderTiming, REMINDER_LEAD_HOURS } from '@/lib/reminders/planner';
import { setPartyReminder } from '@/lib/stores/reminderStore';
import { joinDetails } from '@/lib/utils/text';
import { showToast } from '@/lib/utils/toast';

/** Returns a function that resolves to whether notifications are allowed. A refusal offers settings. */
export function useRequestReminderPermission(): () => Promise<boolean> {
  const { reminders } = useServices();
  const { t } = useTranslation('reminders');
  const offerSettings = useOfferSettings();

  return async () => {
    if ((await reminders.requestPermission()) === 'granted') {
      return true;
    }
    await offerSettings({ title: t('refused.title'), message: t('refused.message') });
    return false;
  };
}

/**
 * Returns a function that turns a member's reminder on. It follows the club first, because only
 * the feed reports later changes to the party.
 */
export function useEnableReminder(): (event: ClubEvent, club: ClubSummary) => Promise<void> {
  const { t } = useTranslation('reminders');
  const queryClient = useQueryClient();
  const requestPermission = useRequestReminderPermission();
  const { mutateAsync: setFollow } = useSetClubRelation('follows');

  return async (event, club) => {
    if (!(await requestPermission())) {
      return;
    }
    // Read at the call: after Sign-in this function comes from a render that had no user.
    const user = getCachedUser(queryClient);
    const needsFollow = !user?.followedClubIds.includes(club.id);
    let pointsAwarded = 0;
    if (needsFollow) {
      try {
        ({ pointsAwarded } = await setFollow({ clubId: club.id, isActive: true }));
      } catch {
        // The mutation has shown its error.
        return;
      }
    }
    setPartyReminder({ ...event, club }, true);
    const sentences = [
      needsFollow && t('nowFollowing', { name: club.name, count: pointsAwarded }),
      t(`enabled.${getReminderTiming(event.startsAt, Date.now())}`, { count: REMINDER_LEAD_HOURS }),
    ];
    showToast(pointsAwarded > 0 ? 'points' : 'success', joinDetails(sentences, ' '));
  };
}
