import { useQueryClient } from '@tanstack/react-query';

import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { eventKeys } from '@/lib/query/keys';
import { setAllReminders, setPartyReminder, useReminderStore } from '@/lib/stores/reminderStore';
import { getEventPhase } from '@/lib/utils/eventTime';

import { useHasClubRelation } from './useClubRelation';
import { useEnableReminder, useRequestReminderPermission } from './useEnableReminder';
import { useMemberActions } from './useMemberActions';
import { useNow } from './useNow';
import { checkOnline } from './useWrite';

/** The reminder of one event. For a followed club it changes offline too. */
export function useEventReminder(event: ClubEvent, club: ClubSummary) {
  const nowMs = useNow();
  const { performAction } = useMemberActions();
  const enableReminder = useEnableReminder();
  const isFollowing = useHasClubRelation('follows', club.id);
  const isChosen = useReminderStore(
    ({ parties, areAllEnabled }) =>
      parties.find((party) => party.id === event.id)?.isEnabled ?? areAllEnabled,
  );

  function setEnabled(isEnabled: boolean) {
    if (!isEnabled) {
      setPartyReminder({ ...event, club }, false);
    } else if (isFollowing) {
      void enableReminder(event, club);
    } else {
      performAction({ type: 'remind', event, club });
    }
  }

  return {
    isAvailable: event.kind === 'party' && getEventPhase(event, nowMs) === 'upcoming',
    isEnabled: isFollowing && isChosen,
    isFollowing,
    setEnabled,
  };
}

/** The setting that covers every party of the followed clubs. */
export function useAllReminders() {
  const queryClient = useQueryClient();
  const requestPermission = useRequestReminderPermission();
  const areAllEnabled = useReminderStore((state) => state.areAllEnabled);

  async function setAllEnabled(isEnabled: boolean) {
    // Turning it on needs a connection, to fetch the parties.
    if (!isEnabled || (checkOnline() && (await requestPermission()))) {
      setAllReminders(isEnabled);
      await queryClient.invalidateQueries({ queryKey: eventKeys.reminders });
    }
  }

  return { areAllEnabled, setAllEnabled };
}
