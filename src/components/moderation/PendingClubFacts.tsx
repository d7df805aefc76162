import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import MusicalNoteIcon from 'react-native-heroicons/outline/MusicalNoteIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { PendingClub } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { formatWebsite } from '@/lib/utils/clubFacts';
import { formatGenres } from '@/lib/utils/clubText';
import { formatWeekdayRange, groupOpeningHours } from '@/lib/utils/openingHours';
import { joinDetails } from '@/lib/utils/text';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

export function PendingClubFacts({ club }: { club: PendingClub }) {
  const { t } = useTranslation(['moderation', 'clubs']);
  const origin = joinDetails([
    club.creator && t('clubs.addedBy', { name: club.creator.displayName }),
    formatTimeAgo(club.createdAt, useNow()),
  ]);
  const coordinates = [club.lat, club.lng].map((degrees) =>
    degrees.toFixed(COORDINATE_DECIMAL_COUNT),
  );
  const attributes = joinDetails([
    formatGenres(club.genres),
    club.dressCode && t(`clubs:dressCodes.${club.dressCode}`),
  ]);
  const hours = groupOpeningHours(club.hours)
    .filter(({ times }) => times.length > 0)
    .map(({ weekdays, times }) => joinDetails([formatWeekdayRange(weekdays), ...times], ', '));

  return (
    <View style={styles.facts}>
      <Fact icon={MapPinIcon} text={coordinates.join(', ')} />
      <Fact icon={MusicalNoteIcon} text={attributes} />
      <Fact icon={ClockIcon} text={hours.join('\n')} />
      <Fact icon={GlobeAltIcon} text={formatWebsite(club.website)} />
      <Fact icon={UserIcon} text={origin} />
    </View>
  );
}

function Fact({ icon, text }: { icon: IconComponent; text: string }) {
  if (text === '') {
    return null;
  }
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={17} color="textMuted" />
      <Text selectable variant="detail" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
