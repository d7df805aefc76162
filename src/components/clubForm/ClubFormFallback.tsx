import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

const FIELD_HEIGHTS = [54, 54, 160];

interface ClubFormFallbackProps {
  title: string;
  query: UseQueryResult;
}

/** Replaces a form screen until its club has loaded. */
export function ClubFormFallback({ title, query }: ClubFormFallbackProps) {
  const skeleton = FIELD_HEIGHTS.map((height, index) => (
    <View key={index} style={styles.field}>
      <Skeleton width="30%" height={14} />
      <Skeleton height={height} radius={radii.lg} />
    </View>
  ));

  return (
    <Screen header={{ title, dismissKind: 'close' }}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.xl },
});
