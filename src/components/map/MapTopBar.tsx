import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterButton } from '@/components/filters/FilterButton';
import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { FloatingBackground } from '@/components/ui/FloatingBackground';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { Coordinates } from '@/lib/api/schema';

import { HotspotChips } from './HotspotChips';
import { LocationBanner } from './LocationBanner';

interface MapTopBarProps {
  centre: Coordinates | undefined;
  onLocate: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function MapTopBar({ centre, onLocate, onLayout }: MapTopBarProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSmallPhone = useIsSmallPhone();
  const { t } = useTranslation('search');

  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.searchRow}>
        <PressableSurface
          accessibilityLabel={t('open')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Search', params: { shouldFocus: true } })
          }
          style={styles.search}
        >
          <FloatingBackground />
          <Icon icon={Logo} size={24} color="accentGraphic" />
          <Text variant="input" color="textMuted" numberOfLines={1}>
            {t('placeholder')}
          </Text>
        </PressableSurface>
        <FilterButton variant="floating" />
      </View>
      <HotspotChips centre={centre} />
      <LocationBanner onLocate={onLocate} />
      <OfflineNotice style={isSmallPhone && styles.besideMapButtons} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  besideMapButtons: { alignItems: 'flex-start' },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
});
