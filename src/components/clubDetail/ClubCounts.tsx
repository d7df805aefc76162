import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BellIcon from 'react-native-heroicons/solid/BellIcon';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { getStarColor } from '@/components/clubs/AverageRating';
import { Card } from '@/components/ui/Card';
import { StatStrip } from '@/components/ui/StatStrip';
import type { ClubSummary } from '@/lib/api/schema';
import { describeAverage, formatAverage } from '@/lib/utils/clubText';
import { formatNumber, joinDetails } from '@/lib/utils/text';

interface ClubCountsProps {
  club: ClubSummary;
  /** Makes the average of a rated club a button. */
  onShowRatings?: () => void;
}

export function ClubCounts({ club, onShowRatings }: ClubCountsProps) {
  const { t } = useTranslation(['clubDetail', 'ratings']);
  const isRated = club.ratingCount > 0;
  const ratingCountLabel = t('ratings:count', { count: club.ratingCount });

  return (
    <Card style={styles.card}>
      <StatStrip
        stats={[
          {
            icon: StarIcon,
            iconColor: getStarColor(club.averageRating),
            value: formatAverage(club.averageRating),
            label: ratingCountLabel,
            accessibilityLabel: joinDetails(
              [describeAverage(club.averageRating), isRated && ratingCountLabel],
              ', ',
            ),
            onPress: isRated ? onShowRatings : undefined,
          },
          {
            icon: HeartIcon,
            iconColor: 'favourite',
            value: formatNumber(club.favCount),
            label: t('counts.favourites', { count: club.favCount }),
          },
          {
            icon: BellIcon,
            iconColor: 'textMuted',
            value: formatNumber(club.followerCount),
            label: t('counts.followers', { count: club.followerCount }),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 10 },
});
