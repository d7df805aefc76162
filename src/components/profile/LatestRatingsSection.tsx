import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RatingCardsSkeleton } from '@/components/ratings/RatingCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useOwnRatings } from '@/lib/hooks/clubs/useRatings';

import { OwnRatingCard } from './OwnRatingCard';

const MAX_RATING_COUNT = 2;

export function LatestRatingsSection({ ratingCount }: { ratingCount: number }) {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');
  const query = useOwnRatings();

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('ratings.title')}
        detail={t('seeAll', { count: ratingCount })}
        onPress={() => navigation.navigate('OwnRatings')}
      />
      {query.data ? (
        query.data
          .slice(0, MAX_RATING_COUNT)
          .map((rating) => <OwnRatingCard key={rating.id} rating={rating} />)
      ) : (
        <QueryFallback
          isCompact
          query={query}
          skeleton={<RatingCardsSkeleton cardCount={MAX_RATING_COUNT} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the margin below the last card.
  section: { marginBottom: -spacing.md },
});
