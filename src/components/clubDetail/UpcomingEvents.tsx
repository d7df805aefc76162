import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { EventSheet } from '@/components/events/EventSheet';
import { PromotionCard } from '@/components/events/PromotionCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { Club } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { dropEndedEvents } from '@/lib/utils/eventTime';

const MAX_PARTY_COUNT = 3;

/** The club's active promotions and next parties. */
export function UpcomingEvents({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { t } = useTranslation(['clubDetail', 'common']);
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const events = dropEndedEvents(club.events, useNow());
  const promotions = events.filter((event) => event.kind === 'promotion');
  const parties = events.filter((event) => event.kind === 'party').slice(0, MAX_PARTY_COUNT);
  const openEvent = events.find((event) => event.id === openEventId);

  return (
    <>
      {promotions.map((event) => (
        <PromotionCard
          key={event.id}
          event={event}
          club={club}
          onPress={() => setOpenEventId(event.id)}
        />
      ))}
      {parties.length > 0 && (
        <View>
          <SectionHeader
            title={t('parties')}
            detail={t('common:actions.seeAll')}
            onPress={() => navigation.navigate('ClubEvents', { clubId: club.id })}
          />
          <View style={styles.parties}>
            {parties.map((event) => (
              <EventRow
                key={event.id}
                event={event}
                club={club}
                onPress={() => setOpenEventId(event.id)}
              />
            ))}
          </View>
        </View>
      )}
      {openEvent && (
        <EventSheet event={openEvent} club={club} onClose={() => setOpenEventId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parties: { gap: spacing.sm },
});
