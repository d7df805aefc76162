import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { Screen } from '@/components/layout/Screen';
import { SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

import { HERO_OVERLAP, useHeroLayout } from './useHeroLayout';

const ACTION_COUNT = 4;

/** The whole screen while nothing is known of the club, as after a link. */
export function ClubDetailFallback({ clubQuery }: { clubQuery: UseQueryResult }) {
  return (
    <Screen header={{}}>
      <View style={styles.content}>
        <QueryFallback query={clubQuery} skeleton={<PageSkeleton />} />
      </View>
    </Screen>
  );
}

export function ClubNotFound() {
  const { t } = useTranslation('clubDetail');
  const openTab = useOpenTab();

  return (
    <Screen header={{}}>
      <ScrollContent>
        <EmptyState
          icon={MapIcon}
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => openTab('Map') }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function SectionsSkeleton() {
  return (
    <View style={styles.blocks}>
      <Skeleton height={62} radius={radii.card} />
      <Skeleton width="45%" height={22} />
      <Skeleton height={76} radius={radii.card} />
    </View>
  );
}

function PageSkeleton() {
  const { height, topInset } = useHeroLayout();
  const titleBottom = height - topInset - SCREEN_HEADER_HEIGHT - HERO_OVERLAP - spacing.xxl;

  return (
    <View style={styles.blocks}>
      <View style={[styles.title, { height: titleBottom }]}>
        <Skeleton width="40%" height={32} radius={radii.capsule} />
        <Skeleton width="60%" height={40} />
        <Skeleton width="75%" height={12} />
      </View>
      <Skeleton height={64} radius={radii.card} />
      <View style={styles.actions}>
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <Skeleton key={index} width={50} height={50} radius={radii.capsule} />
        ))}
      </View>
      <SectionsSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', padding: spacing.lg },
  blocks: { gap: spacing.lg },
  title: { justifyContent: 'flex-end', gap: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});
