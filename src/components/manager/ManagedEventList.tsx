import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { EventRow, EventRowsSkeleton } from '@/components/events/EventRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { RadioChips } from '@/components/ui/RadioChips';
import { spacing } from '@/constants/theme';
import { eventPeriodValues, type Club, type ClubEvent, type EventPeriod } from '@/lib/api/schema';
import { useClubEvents } from '@/lib/hooks/events/useEvents';

import { ManagedClubHeader } from './ManagedClubHeader';

export function ManagedEventList({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { t } = useTranslation('manager');
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const query = useClubEvents(club.id, period);

  function renderEvent({ item: event }: { item: ClubEvent }) {
    const openForm = () => navigation.navigate('EventForm', { club, kind: event.kind, event });
    return (
      <View style={styles.item}>
        <EventRow
          event={event}
          club={club}
          accessory={
            <IconButton
              variant="plain"
              color="textMuted"
              icon={PencilSquareIcon}
              accessibilityLabel={t(`event.${event.kind}.edit`)}
              onPress={openForm}
            />
          }
          onPress={openForm}
        />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={renderEvent}
      ListHeaderComponent={
        <ManagedClubHeader club={club}>
          <RadioChips
            options={eventPeriodValues}
            value={period}
            accessibilityLabel={t('club.events')}
            getLabel={(option) => t(`club.periods.${option}`)}
            onChange={setPeriod}
          />
        </ManagedClubHeader>
      }
      skeleton={<EventRowsSkeleton rowCount={3} />}
      emptyState={
        <Card>
          <EmptyState
            title={t(`club.empty.${period}.title`)}
            message={t(`club.empty.${period}.message`)}
          />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
