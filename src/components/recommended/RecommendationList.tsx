import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SparklesIcon from 'react-native-heroicons/solid/SparklesIcon';

import { ClubRow, ClubRowsSkeleton } from '@/components/clubs/ClubRow';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { radii, spacing } from '@/constants/theme';
import type { Recommendation } from '@/lib/hooks/discovery/useRecommendations';

import { TopPickCard, useTopPickHeight } from './TopPickCard';

interface RecommendationListProps {
  /** At most 20, best first. */
  recommendations: Recommendation[];
  isPersonalised: boolean;
}

export function RecommendationList({ recommendations, isPersonalised }: RecommendationListProps) {
  const { t } = useTranslation('recommended');
  const [topPick, ...otherPicks] = recommendations;
  const generalTitle = t(
    otherPicks.some(({ club }) => club.ratingCount > 0) ? 'more.rated' : 'more.unrated',
  );

  return (
    <View style={styles.sections}>
      {!isPersonalised && (
        <Card>
          <SummaryRow
            isStandalone
            picture={<IconCircle icon={SparklesIcon} color="onAccent" background="accent" />}
            title={t('invitation.title')}
            titleVariant="name"
            detail={t('invitation.message')}
          />
        </Card>
      )}
      {topPick && <TopPickCard {...topPick} />}
      {otherPicks.length > 0 && (
        <View>
          <SectionHeader title={isPersonalised ? t('more.personalised') : generalTitle} />
          {otherPicks.map(({ club, distanceLabel, reason }) => (
            <ClubRow key={club.id} club={club} locationLabel={distanceLabel} reason={reason} />
          ))}
        </View>
      )}
    </View>
  );
}

export function RecommendationListSkeleton() {
  const topPickHeight = useTopPickHeight();

  return (
    <>
      <Skeleton height={topPickHeight} radius={radii.card} />
      <View style={styles.skeletonHeading}>
        <Skeleton width={132} height={20} />
      </View>
      <ClubRowsSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  skeletonHeading: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
