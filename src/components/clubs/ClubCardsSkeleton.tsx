import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

import { ClubRowsSkeleton } from './ClubRow';

interface ClubCardsSkeletonProps {
  /** Of the content below each card's heading. */
  bodyHeight: number;
  cardCount?: number;
}

export function ClubCardsSkeleton({ bodyHeight, cardCount = 2 }: ClubCardsSkeletonProps) {
  return (
    <View style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <ClubRowsSkeleton rowCount={1} />
          <Skeleton height={bodyHeight} radius={radii.lg} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});
