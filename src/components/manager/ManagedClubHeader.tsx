import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import { ClubCounts } from '@/components/clubDetail/ClubCounts';
import { ClubHeading } from '@/components/clubs/ClubHeading';
import { ClubLinks } from '@/components/clubs/ClubLinks';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { Club, EventKind } from '@/lib/api/schema';
import { checkOnline } from '@/lib/hooks/useWrite';

interface ManagedClubHeaderProps {
  club: Club;
  /** Follows the title of the event list. */
  children: ReactNode;
}

export function ManagedClubHeader({ club, children }: ManagedClubHeaderProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('manager');

  function openNewEvent(kind: EventKind) {
    if (checkOnline()) {
      navigation.navigate('EventForm', { club, kind });
    }
  }

  return (
    <View style={styles.header}>
      <ClubHeading variant="screen" club={club} />
      <ClubCounts club={club} />
      {club.status === 'closed' ? (
        <Notice icon={LockClosedIcon} iconColor="danger" message={t('club.closed')} />
      ) : (
        <View style={styles.actions}>
          <Button
            size="small"
            icon={PlusIcon}
            label={t('event.party.new')}
            onPress={() => openNewEvent('party')}
            style={styles.action}
          />
          <Button
            size="small"
            variant="secondary"
            icon={TicketIcon}
            label={t('event.promotion.new')}
            onPress={() => openNewEvent('promotion')}
            style={styles.action}
          />
        </View>
      )}
      <ClubLinks clubId={club.id} />
      <View>
        <SectionHeader title={t('club.events')} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
