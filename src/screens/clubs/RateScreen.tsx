import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RatingForm } from '@/components/ratings/RatingForm';
import { RatingFormHeading } from '@/components/ratings/RatingFormHeading';
import { RatingFormSkeleton } from '@/components/ratings/RatingFormSkeleton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useCachedClubSummary } from '@/lib/hooks/clubs/useClub';
import { useClubForRating } from '@/lib/hooks/clubs/useRatings';
import type { ScreenProps } from '@/navigation/types';

export function RateScreen({ route }: ScreenProps<'Rate'>) {
  const { clubId } = route.params;
  const clubQuery = useClubForRating(clubId);
  const summary = useCachedClubSummary(clubId);
  // An expired session empties the cache, and the typed rating has to survive the new sign-in.
  const [club, setClub] = useState(clubQuery.data);
  if (!club && clubQuery.data) {
    setClub(clubQuery.data);
  }

  if (club) {
    return <RatingForm club={club} />;
  }
  return (
    <Screen header={{ dismissKind: 'close' }}>
      <ScrollContent>
        {summary && <RatingFormHeading club={summary} />}
        <QueryFallback query={clubQuery} skeleton={<RatingFormSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
