import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { CellLabel } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { BadgeId } from '@/lib/api/schema';

import { BadgeArtwork } from './BadgeArtwork';
import { useBadgeRowLength } from './BadgeGrid';

const ARTWORK_SIZE = 64;
const SHOWCASED_BADGE_IDS: BadgeId[] = ['critic', 'paparazzo', 'city_hopper', 'authority'];

/** Shows a guest some of the badges that members earn. */
export function BadgeShowcase() {
  const { t } = useTranslation('badges');
  const badgeCount = useBadgeRowLength();

  return (
    <View>
      <SectionHeader title={t('guestTitle')} />
      <View style={styles.row}>
        {SHOWCASED_BADGE_IDS.slice(0, badgeCount).map((badgeId) => (
          <View key={badgeId} style={styles.cell}>
            <BadgeArtwork badgeId={badgeId} size={ARTWORK_SIZE} />
            <CellLabel variant="captionStrong">{t(`names.${badgeId}`)}</CellLabel>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  cell: { flex: 1, alignItems: 'center', gap: 6 },
});
