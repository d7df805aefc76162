import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeGrid, BadgeGridSkeleton } from '@/components/badges/BadgeGrid';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ProfileGlow } from '@/components/profile/ProfileGlow';
import { Card } from '@/components/ui/Card';
import { SlideInView } from '@/components/ui/SlideInView';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { spacing } from '@/constants/theme';
import type { Badge } from '@/lib/api/schema';
import { useActivity } from '@/lib/hooks/account/useActivity';
import { listEarnedBadges, listLockedBadges } from '@/lib/utils/badges';

const COLUMN_COUNT = 3;

export function BadgesScreen() {
  const { t } = useTranslation('badges');
  const query = useActivity();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <Screen header={{ title: t('title') }} backdrop={<ProfileGlow />}>
      <ScrollContent refreshControl={refreshControl}>
        {query.data ? (
          <BadgeCollection badges={query.data.badges} />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<BadgeGridSkeleton columnCount={COLUMN_COUNT} rowCount={4} />}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function BadgeCollection({ badges }: { badges: Badge[] }) {
  const { t } = useTranslation('badges');
  const earnedBadges = listEarnedBadges(badges);
  const sections = [
    { title: t('earned'), badges: earnedBadges },
    { title: t('lockedTitle'), badges: listLockedBadges(badges) },
  ].filter((section) => section.badges.length > 0);

  return (
    <View style={styles.sections}>
      <Card style={styles.summary}>
        <Text variant="title">
          {t('earnedCount', { count: earnedBadges.length, total: badges.length })}
        </Text>
        <ProgressBar
          fraction={earnedBadges.length / badges.length}
          accessibilityLabel={t('title')}
        />
        <Text variant="detail" color="textMuted">
          {t('footnote')}
        </Text>
      </Card>
      {sections.map((section, index) => (
        <SlideInView key={section.title} index={index}>
          <SectionHeader title={section.title} />
          <BadgeGrid badges={section.badges} columnCount={COLUMN_COUNT} />
        </SlideInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  summary: { gap: spacing.md },
});
