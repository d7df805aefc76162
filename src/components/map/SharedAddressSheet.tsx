import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AverageRating } from '@/components/clubs/AverageRating';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Sheet } from '@/components/ui/Sheet';
import type { ClubPin } from '@/lib/api/schema';

interface SharedAddressSheetProps {
  pins: ClubPin[];
  onClose: () => void;
}

/** Lists the clubs of a cluster that no zoom level separates. */
export function SharedAddressSheet({ pins, onClose }: SharedAddressSheetProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('map');

  function openClub(pin: ClubPin) {
    onClose();
    navigation.navigate('ClubDetail', { clubId: pin.id, pin });
  }

  return (
    <Sheet title={t('sharedAddress', { count: pins.length })} onClose={onClose}>
      <ListGroup>
        {pins.map((pin) => (
          <ListRow
            key={pin.id}
            icon={Logo}
            label={pin.name}
            trailing={<AverageRating value={pin.averageRating} />}
            onPress={() => openClub(pin)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
