import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';

import { FollowButton } from '@/components/clubs/FollowButton';
import { EventRow, EventRowsSkeleton } from '@/components/events/EventRow';
import { EventSheet } from '@/components/events/EventSheet';
import { PromotionCard } from '@/components/events/PromotionCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Club, ClubEvent } from '@/lib/api/schema';
import { useClub } from '@/lib/hooks/clubs/useClub';
import { useClubEvents } from '@/lib/hooks/events/useEvents';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { useLiveClubs } from '@/lib/hooks/useLiveUpdates';
import { useNow } from '@/lib/hooks/useNow';
import { dropEndedEvents } from '@/lib/utils/eventTime';
import type { ScreenProps } from '@/navigation/types';

export function ClubEventsScreen({ route }: ScreenProps<'ClubEvents'>) {
  const { clubId } = route.params;
  const { t } = useTranslation('events');
  const clubQuery = useClub(clubId);
  useLiveClubs([clubId]);

  return (
    <Screen header={{ title: t('ofClub.title') }}>
      {clubQuery.data ? (
        <ClubEventList club={clubQuery.data} />
      ) : (
        <ScrollContent>
          <QueryFallback query={clubQuery} skeleton={<EventRowsSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function ClubEventList({ club }: { club: Club }) {
  const { t } = useTranslation('events');
  const query = useClubEvents(club.id, 'upcoming');
  // The saved club holds its next few events.
  const savedEvents = useIsOnline() ? [] : club.events;
  const events = dropEndedEvents(query.data ?? savedEvents, useNow());
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const openEvent = events.find((event) => event.id === openEventId);

  function renderEvent({ item: event }: { item: ClubEvent }) {
    const EventItem = event.kind === 'party' ? EventRow : PromotionCard;
    return (
      <View style={styles.item}>
        <EventItem event={event} club={club} onPress={() => setOpenEventId(event.id)} />
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        data={events}
        renderItem={renderEvent}
        getItemType={(event) => event.kind}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="title" role="heading" numberOfLines={3}>
              {club.name}
            </Text>
            <View style={styles.subtitle}>
              <Text color="textMuted" style={styles.timeZone}>
                {t('ofClub.subtitle', { city: club.city })}
              </Text>
              <FollowButton club={club} />
            </View>
          </View>
        }
        skeleton={<EventRowsSkeleton />}
        emptyState={
          <EmptyState
            icon={CalendarDaysIcon}
            title={t('ofClub.emptyTitle')}
            message={t('ofClub.emptyMessage')}
          />
        }
      />
      {openEvent && (
        <EventSheet event={openEvent} club={club} onClose={() => setOpenEventId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  timeZone: { flex: 1 },
  item: { paddingBottom: spacing.sm },
});
