import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { LevelProgress } from '@/components/points/LevelProgress';
import { PointEntryRow } from '@/components/points/PointEntryRow';
import { EmptyCollection } from '@/components/profile/EmptyCollection';
import { ProfileGlow } from '@/components/profile/ProfileGlow';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import { usePointEntries } from '@/lib/hooks/account/useActivity';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { addMonthTitles } from '@/lib/utils/pointHistory';
import type { ScreenProps } from '@/navigation/types';

export function PointHistoryScreen({ navigation }: ScreenProps<'PointHistory'>) {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const query = usePointEntries();

  return (
    <Screen header={{ title: t('history.title') }} backdrop={<ProfileGlow />}>
      <PagedList
        query={query}
        data={addMonthTitles(query.data ?? [])}
        ListHeaderComponent={
          user && (
            <Card style={styles.summary}>
              <LevelProgress
                user={user}
                link={{ label: t('rules.title'), onPress: () => navigation.navigate('PointRules') }}
              />
            </Card>
          )
        }
        renderItem={({ item }) => (
          <View>
            {item.monthTitle !== undefined && (
              <View style={styles.month}>
                <SectionHeader title={item.monthTitle} />
              </View>
            )}
            <PointEntryRow entry={item} />
          </View>
        )}
        skeleton={<HistorySkeleton />}
        emptyState={<EmptyCollection collection="history" />}
      />
    </Screen>
  );
}

function HistorySkeleton() {
  return (
    <>
      <View style={styles.monthSkeleton}>
        <Skeleton width={116} height={20} />
      </View>
      <SummaryRowsSkeleton rowCount={8} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  month: { marginTop: spacing.sm },
  monthSkeleton: { marginTop: spacing.sm, paddingVertical: spacing.md },
});
