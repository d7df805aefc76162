import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Club, ClubSummary } from '@/lib/api/schema';
import { isPublicClub } from '@/lib/utils/clubFacts';

import { ClubActions } from './ClubActions';
import { ClubCounts } from './ClubCounts';
import { SectionsSkeleton } from './ClubDetailFallback';
import { ClubHours } from './ClubHours';
import { ClubLocation } from './ClubLocation';
import { ClubRatingsHeader } from './ClubRatingsHeader';
import { ClubStatusCard } from './ClubStatusCard';
import { ContributionInvitation } from './ContributionInvitation';
import { UpcomingEvents } from './UpcomingEvents';
import { HERO_OVERLAP } from './useHeroLayout';

interface ClubOverviewProps {
  clubQuery: UseQueryResult<Club>;
  /** Undefined while only a map pin is known. */
  summary: ClubSummary | undefined;
  onShowRatings: () => void;
}

/** The sections between the hero and the ratings. Those that a summary fills need no request. */
export function ClubOverview({ clubQuery, summary, onShowRatings }: ClubOverviewProps) {
  const { colors, scheme } = useTheme();
  const club = clubQuery.data;
  // The photo fades into a dark page, while a light page lies on it as a sheet.
  const sheetStyle = scheme === 'light' && [styles.sheet, { backgroundColor: colors.background }];
  const fallback = <QueryFallback isCompact query={clubQuery} skeleton={<SectionsSkeleton />} />;

  if (!summary) {
    return <View style={[styles.sections, sheetStyle]}>{fallback}</View>;
  }
  return (
    <View style={[styles.sections, sheetStyle]}>
      {isPublicClub(summary) && <ClubCounts club={summary} onShowRatings={club && onShowRatings} />}
      {summary.status === 'approved' ? (
        <ClubActions club={summary} hasOwnRating={club?.ownRating !== undefined} />
      ) : (
        <ClubStatusCard status={summary.status} rejectionReason={club?.rejectionReason} />
      )}
      {!club && fallback}
      {club?.status === 'approved' && (
        <>
          <UpcomingEvents club={club} />
          <ContributionInvitation club={club} />
        </>
      )}
      <ClubLocation club={summary} website={club?.website} />
      {club && club.status !== 'closed' && <ClubHours club={club} />}
      {club && <ClubRatingsHeader club={club} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, marginTop: -HERO_OVERLAP, paddingHorizontal: SCREEN_MARGIN },
  sheet: {
    paddingTop: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
