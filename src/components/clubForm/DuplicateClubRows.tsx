import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubRow } from '@/components/clubs/ClubRow';
import type { ClubSummary } from '@/lib/api/schema';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';

interface DuplicateClubRowsProps {
  /** Each with its `distanceKm` from the club that it resembles. */
  clubs: ClubSummary[];
  onOpenClub: (clubId: string) => void;
}

export function DuplicateClubRows({ clubs, onOpenClub }: DuplicateClubRowsProps) {
  const { t } = useTranslation('moderation');
  const formatDistance = useFormatDistance();

  return (
    <View>
      {clubs.map((club) => (
        <ClubRow
          key={club.id}
          club={club}
          locationLabel={
            club.distanceKm === undefined
              ? undefined
              : t('clubs.distance', { distance: formatDistance(club.distanceKm) })
          }
          onPress={() => onOpenClub(club.id)}
        />
      ))}
    </View>
  );
}
