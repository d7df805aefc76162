import { useSharedValue } from 'react-native-reanimated';

import { ClubDetailFallback, ClubNotFound } from '@/components/clubDetail/ClubDetailFallback';
import { ClubFooter } from '@/components/clubDetail/ClubFooter';
import { ClubHeader } from '@/components/clubDetail/ClubHeader';
import { ClubHero } from '@/components/clubDetail/ClubHero';
import { ClubOverview } from '@/components/clubDetail/ClubOverview';
import { ClubRatingList } from '@/components/clubDetail/ClubRatingList';
import { ClubTitle } from '@/components/clubDetail/ClubTitle';
import { useRatingsScroll } from '@/components/clubDetail/useRatingsScroll';
import { hasErrorCode } from '@/lib/api/errors';
import { useCachedClubSummary, useClub } from '@/lib/hooks/clubs/useClub';
import { useLiveClubs } from '@/lib/hooks/useLiveUpdates';
import type { RootRoutes, ScreenProps } from '@/navigation/types';

export function ClubDetailScreen({ route }: ScreenProps<'ClubDetail'>) {
  // A link or a reminder can replace the club of the open screen, which must then remount.
  return <ClubDetail key={route.params.clubId} {...route.params} />;
}

function ClubDetail({ clubId, pin }: RootRoutes['ClubDetail']) {
  const clubQuery = useClub(clubId);
  const cachedSummary = useCachedClubSummary(clubId);
  const scrollOffset = useSharedValue(0);
  const { listRef, scrollToRatings } = useRatingsScroll();
  useLiveClubs([clubId]);

  // What a list or a pin already knows is shown at once, and also offline.
  const summary = clubQuery.data ?? cachedSummary;
  const knownClub = summary ?? pin;

  // A link with a malformed id is answered with `invalid`.
  if (hasErrorCode(clubQuery.error, 'not_found', 'invalid')) {
    return <ClubNotFound />;
  }
  if (!knownClub) {
    return <ClubDetailFallback clubQuery={clubQuery} />;
  }
  return (
    <>
      <ClubHeader name={knownClub.name} summary={summary} scrollOffset={scrollOffset} />
      <ClubRatingList
        ref={listRef}
        clubId={clubId}
        club={clubQuery.data}
        scrollOffset={scrollOffset}
        header={
          <>
            <ClubHero club={knownClub} scrollOffset={scrollOffset}>
              <ClubTitle club={knownClub} />
            </ClubHero>
            <ClubOverview clubQuery={clubQuery} summary={summary} onShowRatings={scrollToRatings} />
          </>
        }
      />
      <ClubFooter club={knownClub} />
    </>
  );
}
