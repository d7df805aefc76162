import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Club } from '@/lib/api/schema';
import { formatAverage } from '@/lib/utils/clubText';

/** The average beside the histogram, for a club with at least one rating. */
export function RatingSummary({ club }: { club: Club }) {
  const { t } = useTranslation(['ratings', 'common']);
  const bins = club.ratingHistogram.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="hero">{formatAverage(club.averageRating)}</Text>
        <Stars value={club.averageRating ?? 0} size={14} />
        <Text variant="detail" color="textMuted">
          {t('count', { count: club.ratingCount })}
        </Text>
      </View>
      <View style={styles.fill}>
        {bins.map(({ stars, count }) => (
          <View key={stars} style={styles.bin}>
            <Text aria-hidden variant="caption" color="textMuted" style={styles.digit}>
              {stars}
            </Text>
            <View style={styles.fill}>
              <ProgressBar
                height={6}
                fraction={count / club.ratingCount}
                accessibilityLabel={t('common:stars', { count: stars })}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  average: { alignItems: 'center', gap: spacing.xxs },
  bin: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  digit: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
