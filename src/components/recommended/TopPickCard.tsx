import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import SparklesIcon from 'react-native-heroicons/solid/SparklesIcon';

import { AverageRating } from '@/components/clubs/AverageRating';
import { ClubPhotoCard } from '@/components/clubs/ClubPhotoCard';
import { FavouriteButton } from '@/components/clubs/FavouriteButton';
import { OpenStatus } from '@/components/clubs/OpenStatus';
import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { DetailLine } from '@/components/ui/DetailLine';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Recommendation } from '@/lib/hooks/discovery/useRecommendations';
import { useNow } from '@/lib/hooks/useNow';
import { describeAverage, formatGenres } from '@/lib/utils/clubText';
import { getOpenStatus } from '@/lib/utils/openStatus';
import { joinDetails } from '@/lib/utils/text';

const HEIGHT = 272;
const SMALL_PHONE_HEIGHT = 184;
const MAX_GENRE_COUNT = 2;

export function useTopPickHeight(): number {
  return useIsSmallPhone() ? SMALL_PHONE_HEIGHT : HEIGHT;
}

export function TopPickCard({ club, distanceLabel, reason }: Recommendation) {
  const navigation = useNavigation();
  const minHeight = useTopPickHeight();
  const details = joinDetails([distanceLabel, formatGenres(club.genres.slice(0, MAX_GENRE_COUNT))]);
  const spokenParts = [
    club.name,
    details,
    getOpenStatus(club, useNow()).label,
    reason,
    describeAverage(club.averageRating),
  ];

  return (
    <ClubPhotoCard
      club={club}
      minHeight={minHeight}
      tag={<Tag variant="floating" icon={SparklesIcon} iconColor="accentText" label={reason} />}
      accessory={<FavouriteButton club={club} variant="floating" />}
      accessibilityLabel={joinDetails(spokenParts, ', ')}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
    >
      <View style={styles.titleLine}>
        <Text variant="title" numberOfLines={3} style={styles.name}>
          {club.name}
        </Text>
        <AverageRating value={club.averageRating} />
      </View>
      <DetailLine color="text">
        {details}
        <OpenStatus club={club} />
      </DetailLine>
    </ClubPhotoCard>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
