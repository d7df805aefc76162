import { useTranslation } from 'react-i18next';

import { TOGGLE_FILTERS } from '@/components/filters/toggleFilters';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useSession } from '@/contexts/SessionContext';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { mergeFilters } from '@/lib/utils/filters';

export function QuickFilters() {
  const { filters, setFilters } = useDiscovery();
  const { isSignedIn } = useSession();
  const { openSignIn } = useMemberActions();
  const { t } = useTranslation('filters');

  return (
    <ChipGroup layout="scroll">
      {TOGGLE_FILTERS.map(({ name, icon, needsMember }) => (
        <Chip
          key={name}
          icon={icon}
          label={t(name)}
          isSelected={filters[name]}
          onPress={() =>
            needsMember && !isSignedIn
              ? openSignIn()
              : setFilters(mergeFilters(filters, { [name]: !filters[name] }))
          }
        />
      ))}
    </ChipGroup>
  );
}
