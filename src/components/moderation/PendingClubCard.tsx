import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { DuplicateClubRows } from '@/components/clubForm/DuplicateClubRows';
import { ClubHeading } from '@/components/clubs/ClubHeading';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { PendingClub } from '@/lib/api/schema';

import { DecisionCard } from './DecisionCard';
import { PendingClubFacts } from './PendingClubFacts';
import { PendingClubMap } from './PendingClubMap';
import { useSubmissionChoices } from './useSubmissionChoices';

export function PendingClubCard({ item: club }: { item: PendingClub }) {
  const { id, name, duplicates } = club;
  const navigation = useNavigation();
  const { map } = useServices();
  const { t } = useTranslation('moderation');
  const choices = useSubmissionChoices({ kind: 'clubs', id, name }, t('clubs.approved', { name }));

  function openClub(clubId: string) {
    navigation.navigate('ClubDetail', { clubId });
  }

  return (
    <DecisionCard accessibilityLabel={name} choices={choices}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <ClubHeading club={club} onPress={() => openClub(id)} />
        </View>
        <IconButton
          icon={PencilSquareIcon}
          accessibilityLabel={t('clubs.edit', { name })}
          onPress={() => navigation.navigate('EditClub', { clubId: id })}
        />
      </View>
      {map.isAvailable && <PendingClubMap club={club} />}
      <PendingClubFacts club={club} />
      {duplicates.length > 0 && (
        <>
          <Divider />
          <View>
            <Text variant="overline" color="warning">
              {t('clubs.duplicates', { count: duplicates.length })}
            </Text>
            <DuplicateClubRows clubs={duplicates} onOpenClub={openClub} />
          </View>
        </>
      )}
    </DecisionCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1 },
});
