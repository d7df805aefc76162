import { useTranslation } from 'react-i18next';

import { ActiveFilterChips } from '@/components/filters/ActiveFilterChips';
import { useToggleFilters } from '@/components/filters/useToggleFilters';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { mergeFilters } from '@/lib/utils/filters';

export function QuickFilters() {
  const { filters, setFilters } = useDiscovery();
  const toggleFilters = useToggleFilters();
  const { t } = useTranslation('filters');
  const { genres, dressCodes, minRating, radius } = filters;

  return (
    // A new key scrolls the row back to the active filters.
    <ChipGroup key={[genres, dressCodes, minRating, radius].join()} layout="scroll">
      <ActiveFilterChips />
      {toggleFilters.map(({ name, icon }) => (
        <Chip
          key={name}
          icon={icon}
          label={t(name)}
          isSelected={filters[name]}
          onPress={() => setFilters(mergeFilters(filters, { [name]: !filters[name] }))}
        />
      ))}
    </ChipGroup>
  );
}
