import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';

import { AverageRating } from '@/components/clubs/AverageRating';
import { ClubCover } from '@/components/clubs/ClubCover';
import { FollowButton } from '@/components/clubs/FollowButton';
import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FloatingBackground } from '@/components/ui/FloatingBackground';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { ClubSummary } from '@/lib/api/schema';
import { SUGGESTION_COUNT, useFollowSuggestions } from '@/lib/hooks/discovery/useFollowSuggestions';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { describeAverage, formatGenres } from '@/lib/utils/clubText';
import { joinDetails } from '@/lib/utils/text';

const COVER_HEIGHT = 104;
const SKELETON_HEIGHT = 214;

export function FollowSuggestions() {
  const { t } = useTranslation('feed');
  const openTab = useOpenTab();
  const { clubs, cityName, isLoading } = useFollowSuggestions();
  const cellStyle = [styles.cell, useIsTextLarge() && styles.fullWidth];
  const title = cityName
    ? t('suggestions.inCity', { city: cityName })
    : t('suggestions.nearDevice');

  return (
    <View style={styles.section}>
      {(isLoading || clubs.length > 0) && <SectionHeader title={title} />}
      <View style={styles.grid}>
        {isLoading &&
          Array.from({ length: SUGGESTION_COUNT }, (_, index) => (
            <View key={index} style={cellStyle}>
              <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />
            </View>
          ))}
        {clubs.map((club) => (
          <View key={club.id} style={cellStyle}>
            <SuggestionCard club={club} />
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        size="small"
        icon={MagnifyingGlassIcon}
        label={t('suggestions.search')}
        onPress={() => openTab('Search')}
        style={styles.search}
      />
    </View>
  );
}

function SuggestionCard({ club }: { club: ClubSummary & { distanceKm: number } }) {
  const navigation = useNavigation();
  const formatDistance = useFormatDistance();
  const details = joinDetails([
    formatDistance(club.distanceKm),
    formatGenres(club.genres.slice(0, 1)),
  ]);

  return (
    <Card style={styles.card}>
      <PressableSurface
        accessibilityLabel={joinDetails(
          [club.name, details, describeAverage(club.averageRating)],
          ', ',
        )}
        onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      >
        <ClubCover club={club} height={COVER_HEIGHT} />
        <View style={styles.labels}>
          <Text variant="name" numberOfLines={1}>
            {club.name}
          </Text>
          <Text variant="detail" color="textMuted" numberOfLines={1}>
            {details}
          </Text>
        </View>
        {club.averageRating !== null && (
          <ThemeProvider scheme="dark">
            <View style={styles.rating}>
              <FloatingBackground />
              <AverageRating value={club.averageRating} />
            </View>
          </ThemeProvider>
        )}
      </PressableSurface>
      <View style={styles.follow}>
        <FollowButton club={club} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullWidth: { width: '100%' },
  search: { alignSelf: 'center', marginTop: spacing.md },
  card: { padding: 0, overflow: 'hidden' },
  labels: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  rating: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  follow: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
