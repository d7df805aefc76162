import { useTranslation } from 'react-i18next';
import BuildingOffice2Icon from 'react-native-heroicons/outline/BuildingOffice2Icon';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import { PositionMap } from '@/components/clubs/PositionMap';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/lib/api/schema';
import { useLocateDoor } from '@/lib/hooks/location/useLocateDoor';
import type { ClubPosition } from '@/lib/utils/clubForm';

interface PositionCardProps {
  position: ClubPosition | null;
  onOpenMap: () => void;
  onLocated: (position: Coordinates) => void;
}

/** Shows the club's position, and offers the map to set it, or without one the device's position. */
export function PositionCard({ position, onOpenMap, onLocated }: PositionCardProps) {
  const { map } = useServices();
  const { t } = useTranslation('clubForm');
  const { locateDoor, isLocating } = useLocateDoor(onLocated);
  const precision = getPrecision(position);
  const areaRow = position?.area !== undefined && (
    <ListRow icon={BuildingOffice2Icon} label={t('position.area', { area: position.area })} />
  );

  if (!map.isAvailable) {
    const isExact = precision === 'exact';
    return (
      <ListGroup>
        {areaRow}
        <ListRow
          icon={isExact ? CheckCircleIcon : ViewfinderCircleIcon}
          label={t('position.atDoor')}
          description={t(`position.withoutMap.${isExact ? 'exact' : 'unset'}`)}
          trailing={isLocating ? <Spinner /> : null}
          onPress={locateDoor}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup picture={position && <PositionMap position={position} />}>
      {areaRow}
      <ListRow
        icon={precision === 'exact' ? CheckCircleIcon : MapPinIcon}
        label={t(`position.${precision}.label`)}
        description={t(`position.${precision}.description`)}
        onPress={onOpenMap}
      />
    </ListGroup>
  );
}

function getPrecision(position: ClubPosition | null) {
  if (!position) {
    return 'missing';
  }
  return position.isApproximate ? 'approximate' : 'exact';
}
