import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { CellLabel, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { getRatingTier } from '@/lib/utils/ratingTier';

import { ClusterBubble } from './ClusterBubble';
import { PIN_SIZE, RatingPin } from './RatingPin';

/** One average of each colour. */
const SAMPLE_AVERAGES = [4.8, 4.2, 3.5, 2.6, null];

export function LegendButton() {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        color="textMuted"
        icon={InformationCircleIcon}
        accessibilityLabel={t('legend.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('legend.title')} onClose={() => setIsOpen(false)}>
          <Card style={styles.tiers}>
            {SAMPLE_AVERAGES.map((average) => (
              <View key={average} style={styles.tier}>
                <RatingPin averageRating={average} />
                <CellLabel variant="caption" color="textMuted">
                  {t(`legend.tiers.${getRatingTier(average)}`)}
                </CellLabel>
              </View>
            ))}
          </Card>
          <Card style={styles.marks}>
            <LegendRow label={t('favourite')}>
              <RatingPin averageRating={4.2} isFavourite />
            </LegendRow>
            <LegendRow label={t('legend.promotion')}>
              <RatingPin averageRating={4.2} hasPromotion />
            </LegendRow>
            <LegendRow label={t('legend.cluster')}>
              <ClusterBubble clubCount={7} />
            </LegendRow>
          </Card>
        </Sheet>
      )}
    </>
  );
}

function LegendRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.sample}>
        {children}
      </View>
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiers: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  tier: { flex: 1, alignItems: 'center', gap: spacing.xs },
  marks: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sample: { width: PIN_SIZE.width, alignItems: 'center' },
  label: { flex: 1 },
});
