import { useTranslation } from 'react-i18next';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Chip } from '@/components/ui/Chip';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { formatAverage } from '@/lib/utils/clubText';
import { mergeFilters, toggleValue, type Filters } from '@/lib/utils/filters';

/** A chip for each active value that only the filter sheet sets. Pressing it removes the value. */
export function ActiveFilterChips() {
  const { filters, setFilters } = useDiscovery();
  const formatDistance = useFormatDistance();
  const { t } = useTranslation(['filters', 'clubs']);
  const { genres = [], dressCodes = [], minRating, radius } = filters;

  function renderChip(label: string, removal: Filters) {
    return (
      <Chip
        key={label}
        isSelected
        role="button"
        icon={XMarkIcon}
        label={label}
        accessibilityLabel={t('remove', { label })}
        onPress={() => setFilters(mergeFilters(filters, removal))}
      />
    );
  }

  return (
    <>
      {genres.map((genre) =>
        renderChip(t(`clubs:genres.${genre}`), { genres: toggleValue(genres, genre) }),
      )}
      {dressCodes.map((dressCode) =>
        renderChip(t(`clubs:dressCodes.${dressCode}`), {
          dressCodes: toggleValue(dressCodes, dressCode),
        }),
      )}
      {minRating !== undefined &&
        renderChip(t('ratingAndUp', { average: formatAverage(minRating) }), {
          minRating: undefined,
        })}
      {radius !== undefined &&
        renderChip(t('within', { radius: formatDistance(radius) }), { radius: undefined })}
    </>
  );
}
