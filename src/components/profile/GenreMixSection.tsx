import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { GenreCount } from '@/lib/api/schema';
import { joinDetails } from '@/lib/utils/text';

/** One for each bar, most frequent genre first. */
const BAR_COLORS = ['accentGraphic', 'success', 'favourite', 'warning', 'danger'] as const;

/** A bar chart of the most frequent genres. Renders nothing when no club has a genre. */
export function GenreMixSection({ genreMix }: { genreMix: GenreCount[] }) {
  const { t } = useTranslation(['profile', 'clubs']);
  const [topGenre] = genreMix;

  if (!topGenre) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('genreMix.title')} />
      <Card style={styles.card}>
        <View>
          <Text variant="overline" color="textMuted">
            {t('genreMix.topGenre')}
          </Text>
          <Text variant="title">{t(`clubs:genres.${topGenre.genre}`)}</Text>
        </View>
        {BAR_COLORS.map((color, index) => {
          const genreCount = genreMix[index];
          return (
            genreCount && (
              <GenreBar
                key={color}
                {...genreCount}
                maxClubCount={topGenre.clubCount}
                color={color}
              />
            )
          );
        })}
      </Card>
    </View>
  );
}

interface GenreBarProps extends GenreCount {
  maxClubCount: number;
  color: (typeof BAR_COLORS)[number];
}

function GenreBar({ genre, clubCount, maxClubCount, color }: GenreBarProps) {
  const { colors } = useTheme();
  const { t } = useTranslation(['profile', 'clubs']);
  const name = t(`clubs:genres.${genre}`);
  const countLabel = t('clubCount', { count: clubCount });

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={joinDetails([name, countLabel], ', ')}
      style={styles.genre}
    >
      <View style={styles.labels}>
        <Text variant="detailStrong">{name}</Text>
        <Text variant="detail" color="textMuted">
          {countLabel}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
        <View
          style={[
            styles.bar,
            { width: `${(clubCount / maxClubCount) * 100}%`, backgroundColor: colors[color] },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  genre: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { height: 8, borderRadius: radii.capsule },
});
