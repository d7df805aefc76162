import { useTranslation } from 'react-i18next';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { radii } from '@/constants/theme';
import type { Address, Coordinates } from '@/lib/api/schema';
import { useAddressSuggestions } from '@/lib/hooks/location/useAddressSuggestions';
import { joinDetails } from '@/lib/utils/text';

const ROW_HEIGHT = 64;

interface AddressSuggestionsProps {
  text: string;
  origin: Coordinates | undefined;
  onSelect: (address: Address) => void;
}

export function AddressSuggestions({ text, origin, onSelect }: AddressSuggestionsProps) {
  const { t } = useTranslation('clubForm');
  const { addresses, isCurrent } = useAddressSuggestions(text, origin);

  function renderSuggestion(suggestion: Address, index: number) {
    const { address, city, countryName, isApproximate } = suggestion;
    const label = address || city;
    const area = joinDetails([address && city, countryName], ', ');
    // An approximate suggestion repeats the text, so an outdated one would undo the last keystrokes.
    const isOutdated = isApproximate && !isCurrent;
    return (
      <ListRow
        key={index}
        icon={isApproximate ? MapIcon : MapPinIcon}
        label={label}
        description={joinDetails([area, isApproximate && t('address.approximate')])}
        accessibilityLabel={joinDetails([label, area], ', ')}
        trailing={isOutdated ? <Spinner /> : null}
        onPress={isOutdated ? undefined : () => onSelect(suggestion)}
      />
    );
  }

  if (!addresses) {
    return <Skeleton height={ROW_HEIGHT} radius={radii.card} />;
  }
  if (addresses.length === 0) {
    return <Notice icon={InformationCircleIcon} message={t('address.unavailable')} />;
  }
  return <ListGroup>{addresses.map(renderSuggestion)}</ListGroup>;
}
