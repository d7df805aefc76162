import type { FlashListRef } from '@shopify/flash-list';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventRow, EventRowsSkeleton } from '@/components/events/EventRow';
import { EventSheet } from '@/components/events/EventSheet';
import { PromotionCard } from '@/components/events/PromotionCard';
import { useTabScroll } from '@/components/navigation/useTabScroll';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';
import type { EventKind, FeedEvent } from '@/lib/api/schema';
import { useFeed } from '@/lib/hooks/events/useEvents';
import { useNow } from '@/lib/hooks/useNow';
import { dropEndedEvents, getEventPhase } from '@/lib/utils/eventTime';
import { groupEventsByNight } from '@/lib/utils/nights';

import { ActivePartyCard, PARTY_CARD_HEIGHT } from './ActivePartyCard';
import { EmptyFeed } from './EmptyFeed';

type FeedRow = FeedEvent | { kind: 'heading'; id: string; title: string; detail: string };

interface FeedListProps {
  /** Undefined lists both kinds. */
  kind: EventKind | undefined;
  header: ReactElement;
}

export function FeedList({ kind, header }: FeedListProps) {
  const query = useFeed(kind);
  const nowMs = useNow();
  const scrollProps = useTabScroll<FlashListRef<FeedRow>>();
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const events = dropEndedEvents(query.data ?? [], nowMs);
  const openEvent = events.find((event) => event.id === openEventId);
  const featuredParty = events.find(
    (event) => event.kind === 'party' && getEventPhase(event, nowMs) === 'active',
  );
  const rows = groupEventsByNight(events, moment(nowMs)).flatMap((night): FeedRow[] => [
    { kind: 'heading', id: night.date, title: night.title, detail: night.detail },
    ...night.events,
  ]);

  function renderEvent(event: FeedEvent) {
    const props = { event, onPress: () => setOpenEventId(event.id) };
    if (event.kind === 'promotion') {
      return <PromotionCard isInFeed club={event.club} {...props} />;
    }
    if (event === featuredParty) {
      return <ActivePartyCard {...props} />;
    }
    return <EventRow isInFeed club={event.club} {...props} />;
  }

  function renderRow({ item: row }: { item: FeedRow }) {
    return row.kind === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeader title={row.title} detail={row.detail} />
      </View>
    ) : (
      <View style={styles.event}>{renderEvent(row)}</View>
    );
  }

  return (
    <>
      <PagedList
        {...scrollProps}
        query={query}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.kind}
        ListHeaderComponent={header}
        skeleton={<FeedSkeleton />}
        emptyState={<EmptyFeed kind={kind} />}
      />
      {openEvent && (
        <EventSheet
          isInFeed
          event={openEvent}
          club={openEvent.club}
          onClose={() => setOpenEventId(null)}
        />
      )}
    </>
  );
}

function FeedSkeleton() {
  return (
    <>
      <View style={styles.skeleton}>
        <Skeleton width={96} height={20} />
        <Skeleton height={PARTY_CARD_HEIGHT} radius={radii.card} />
      </View>
      <EventRowsSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  event: { paddingBottom: spacing.sm },
  skeleton: { gap: spacing.md, paddingTop: 20, paddingBottom: spacing.sm },
});
