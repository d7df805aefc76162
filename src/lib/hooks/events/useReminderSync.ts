import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useIsInForeground } from '@/lib/hooks/useConnectivity';
import { useLiveClubs } from '@/lib/hooks/useLiveUpdates';
import { eventKeys } from '@/lib/query/keys';
import { fetchParties } from '@/lib/reminders/fetchParties';
import { hasEnabledReminders, mergeParties } from '@/lib/reminders/parties';
import { planReminders } from '@/lib/reminders/planner';
import { useReminderStore } from '@/lib/stores/reminderStore';

/** Keeps the device's reminders current, and opens the club of a pressed one. Mount it once. */
export function useReminderSync(): void {
  useStoredPartyUpdates();
  useReminderSchedule();
  useReminderPresses();
}

/** Copies the feed's parties to the store. A failed request leaves the store as it is. */
function useStoredPartyUpdates(): void {
  const { api } = useServices();
  const { isSignedIn } = useSession();
  const user = useCurrentUser();
  const hasReminders = useReminderStore(hasEnabledReminders);
  const { data: fetched } = useQuery({
    queryKey: eventKeys.reminders,
    queryFn: () => fetchParties(api.events.listFeed, useReminderStore.getState()),
    enabled: isSignedIn && hasReminders,
    // Refetches at every resume.
    staleTime: 0,
  });
  useLiveClubs(hasReminders && user ? user.followedClubIds : []);

  useEffect(() => {
    if (fetched) {
      useReminderStore.setState(({ parties }) => ({ parties: mergeParties(parties, fetched) }));
    }
  }, [fetched]);
}

function useReminderSchedule(): void {
  const { reminders, crashReporter } = useServices();
  const { areAllEnabled, parties } = useReminderStore();
  const followedClubIds = useCurrentUser()?.followedClubIds;
  // A resume plans again, so that later parties replace the reminders that have been delivered.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    // In the background the system could suspend the app halfway through a replacement.
    if (!isInForeground) {
      return;
    }
    // An unfollow applies without waiting for the feed. A profile that has not loaded removes nothing.
    const followedParties = parties.filter(
      (party) => followedClubIds?.includes(party.clubId) ?? true,
    );
    reminders
      .replaceReminders(planReminders({ areAllEnabled, parties: followedParties }, Date.now()))
      .catch(crashReporter.reportError);
  }, [reminders, crashReporter, areAllEnabled, parties, followedClubIds, isInForeground]);
}

function useReminderPresses(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToPresses((clubId) =>
        navigation.dispatch(StackActions.push('ClubDetail', { clubId })),
      ),
    [navigation, reminders],
  );
}
