import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { EmptyCollection } from '@/components/profile/EmptyCollection';
import { OwnRatingCard } from '@/components/profile/OwnRatingCard';
import { RatingCardsSkeleton } from '@/components/ratings/RatingCard';
import { PagedList } from '@/components/ui/PagedList';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useOwnRatings } from '@/lib/hooks/clubs/useRatings';

export function OwnRatingsScreen() {
  const { t } = useTranslation('profile');
  const query = useOwnRatings();
  const paddingBottom = useBottomClearance();

  return (
    <Screen header={{ title: t('ratings.title') }}>
      <PagedList
        query={query}
        data={query.data}
        renderItem={({ item }) => <OwnRatingCard rating={item} />}
        skeleton={<RatingCardsSkeleton cardCount={5} />}
        emptyState={<EmptyCollection collection="ratings" />}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingTop: spacing.sm,
          paddingBottom,
        }}
      />
    </Screen>
  );
}
