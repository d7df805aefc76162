import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { EmptyCollection } from '@/components/profile/EmptyCollection';
import { OwnRatingCard } from '@/components/profile/OwnRatingCard';
import { RatingCardsSkeleton } from '@/components/ratings/RatingCard';
import { PagedList } from '@/components/ui/PagedList';
import { useOwnRatings } from '@/lib/hooks/clubs/useRatings';

export function OwnRatingsScreen() {
  const { t } = useTranslation('profile');
  const query = useOwnRatings();

  return (
    <Screen header={{ title: t('ratings.title') }}>
      <PagedList
        query={query}
        data={query.data}
        renderItem={({ item }) => <OwnRatingCard rating={item} />}
        skeleton={<RatingCardsSkeleton cardCount={5} />}
        emptyState={<EmptyCollection collection="ratings" />}
      />
    </Screen>
  );
}
