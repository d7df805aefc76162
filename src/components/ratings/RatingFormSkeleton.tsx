import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

const STAR_COUNT = 5;
const STAR_SIZE = 40;
const CHIP_HEIGHT = 36;
const DRESS_CODE_WIDTHS = [72, 110, 78, 82, 122];
const GENRE_WIDTHS = [78, 70, 82];

export function RatingFormSkeleton() {
  return (
    <View style={styles.form}>
      <View style={[styles.row, styles.stars]}>
        {Array.from({ length: STAR_COUNT }, (_, index) => (
          <Skeleton key={index} width={STAR_SIZE} height={STAR_SIZE} radius={radii.capsule} />
        ))}
      </View>
      <ChipFieldSkeleton chipWidths={DRESS_CODE_WIDTHS} />
      <ChipFieldSkeleton chipWidths={GENRE_WIDTHS} />
      <View style={styles.field}>
        <Skeleton width={90} height={12} />
        <Skeleton height={120} radius={radii.lg} />
      </View>
    </View>
  );
}

function ChipFieldSkeleton({ chipWidths }: { chipWidths: number[] }) {
  return (
    <View style={styles.field}>
      <Skeleton width={220} height={12} />
      <View style={styles.row}>
        {chipWidths.map((width) => (
          <Skeleton key={width} width={width} height={CHIP_HEIGHT} radius={radii.capsule} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xxl },
  field: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stars: { justifyContent: 'center', marginBottom: spacing.sm },
});
