import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { DuplicateClubRows } from '@/components/clubForm/DuplicateClubRows';
import { ClubHeading } from '@/components/clubs/ClubHeading';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { PendingClub } from '@/lib/api/schema';

import { DecisionCard } from './DecisionCard';
import { PendingClubFacts } from './PendingClubFacts';
import { PendingClubMap } from './PendingClubMap';
import { useSubmissionChoices } from './useSubmissionChoices';

const LEGEND_DOT_SIZE = 10;

export function PendingClubCard({ item: club }: { item: PendingClub }) {
  const { id, name, duplicates } = club;
  const navigation = useNavigation();
  const { map } = useServices();
  const { colors } = useTheme();
  const { t } = useTranslation('moderation');
  const choices = useSubmissionChoices({ kind: 'clubs', id, name }, t('clubs.approved', { name }));

  function openClub(clubId: string) {
    navigation.navigate('ClubDetail', { clubId });
  }

  return (
    <DecisionCard accessibilityLabel={name} choices={choices}>
      <ClubHeading club={club} onPress={() => openClub(id)} />
      {map.isAvailable && <PendingClubMap club={club} />}
      <View style={styles.details}>
        <PendingClubFacts club={club} />
        <IconButton
          icon={PencilSquareIcon}
          accessibilityLabel={t('clubs.edit', { name })}
          onPress={() => navigation.navigate('EditClub', { clubId: id })}
        />
      </View>
      {duplicates.length > 0 && (
        <>
          <Divider />
          <View>
            <View style={styles.legend}>
              <View style={[styles.legendDot, { backgroundColor: colors.warning }]} />
              <Text variant="overline" color="warning">
                {t('clubs.duplicates', { count: duplicates.length })}
              </Text>
            </View>
            <DuplicateClubRows clubs={duplicates} onOpenClub={openClub} />
          </View>
        </>
      )}
    </DecisionCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Explains the dots that mark the duplicates on the map.
  legendDot: { width: LEGEND_DOT_SIZE, height: LEGEND_DOT_SIZE, borderRadius: radii.capsule },
});
