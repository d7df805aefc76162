import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { countActiveFilters, MAX_RADIUS_KM, mergeFilters } from '@/lib/utils/filters';

import { AreaWithoutClubs } from './AreaWithoutClubs';

export function EmptyArea({ onAddClub }: { onAddClub: () => void }) {
  const { filters, setFilters } = useDiscovery();
  const formatDistance = useFormatDistance();
  const { t } = useTranslation('map');
  const isSmallPhone = useIsSmallPhone();
  const marginTop = isSmallPhone ? 0 : spacing.md;

  if (countActiveFilters(filters) === 0) {
    return <AreaWithoutClubs onAddClub={onAddClub} />;
  }
  return (
    <EmptyState
      isCondensed={isSmallPhone}
      title={t('noMatch.title')}
      message={t('noMatch.message', { radius: formatDistance(filters.radius ?? MAX_RADIUS_KM) })}
    >
      <View style={[styles.actions, { marginTop }]}>
        {filters.radius !== undefined && (
          <Button
            size="small"
            variant="secondary"
            label={t('noMatch.widen', { radius: formatDistance(MAX_RADIUS_KM) })}
            onPress={() => setFilters(mergeFilters(filters, { radius: MAX_RADIUS_KM }))}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('noMatch.reset')}
          onPress={() => setFilters({})}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
