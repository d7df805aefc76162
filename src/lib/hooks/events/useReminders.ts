import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { useIsInForeground } from '@/lib/hooks/useConnectivity';
import { useNow } from '@/lib/hooks/useNow';
import { checkOnline } from '@/lib/hooks/useWrite';
import { eventKeys } from '@/lib/query/keys';
import { hasEnabledReminders, isReminderEnabled } from '@/lib/reminders/parties';
import { getReminderTiming } from '@/lib/reminders/planner';
import { setAllReminders, setPartyReminder, useReminderStore } from '@/lib/stores/reminderStore';
import { getEventPhase } from '@/lib/utils/eventTime';

import { useEnableReminder, useRequestReminderPermission } from './useEnableReminder';

/** The reminder of one event. For a followed club it changes offline too. */
export function useEventReminder(event: ClubEvent, club: ClubSummary) {
  const nowMs = useNow();
  const { performAction } = useMemberActions();
  const enableReminder = useEnableReminder();
  const isFollowing = useHasClubRelation('follows', club.id);
  const { areAllEnabled, parties } = useReminderStore();
  const storedParty = parties.find((party) => party.id === event.id);
  const isEnabled = isFollowing && isReminderEnabled(storedParty, areAllEnabled);
  const setAtMs = isEnabled && storedParty ? storedParty.changedAt : nowMs;

  function setEnabled(shouldEnable: boolean) {
    if (!shouldEnable) {
      setPartyReminder({ ...event, club }, false);
    } else if (isFollowing) {
      void enableReminder(event, club);
    } else {
      performAction({ type: 'remind', event, club });
    }
  }

  return {
    isAvailable: event.kind === 'party' && getEventPhase(event, nowMs) === 'upcoming',
    isEnabled,
    isFollowing,
    timing: getReminderTiming(event.startsAt, setAtMs),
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

/** True while reminders are on and the system does not allow notifications. */
export function useAreRemindersBlocked(): boolean {
  const { reminders } = useServices();
  const hasReminders = useReminderStore(hasEnabledReminders);
  const isInForeground = useIsInForeground();
  const [areBlocked, setAreBlocked] = useState(false);

  useEffect(() => {
    if (isInForeground) {
      void reminders
        .getPermission()
        .then((status) => setAreBlocked(hasReminders && status !== 'granted'));
    }
  }, [reminders, hasReminders, isInForeground]);

  return areBlocked;
}
