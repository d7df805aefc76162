import { useTranslation } from 'react-i18next';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { ClubRow, ClubRowsSkeleton } from '@/components/clubs/ClubRow';
import { IconButton } from '@/components/ui/IconButton';
import { NavigateIcon } from '@/components/ui/NavigateIcon';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { AreaClubs } from '@/lib/hooks/discovery/useAreaClubs';
import { useDirections } from '@/lib/hooks/location/useDirections';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { spansSeveralCities } from '@/lib/map/searchArea';
import { estimateWalkingMinutes } from '@/lib/map/walkingTime';
import { joinDetails } from '@/lib/utils/text';

import { EmptyArea } from './EmptyArea';
import { UnknownValuesNote } from './UnknownValuesNote';

interface AreaClubListProps {
  areaClubs: AreaClubs;
  onAddClub: () => void;
}

export function AreaClubList({ areaClubs, onAddClub }: AreaClubListProps) {
  const { query, clubs, nearbyDevice, areFiltersIgnored } = areaClubs;
  const formatDistance = useFormatDistance();
  const openDirections = useDirections();
  const { t } = useTranslation(['map', 'clubs']);

  if (!clubs) {
    return <QueryFallback isCompact query={query} skeleton={<ClubRowsSkeleton />} />;
  }
  if (clubs.length === 0) {
    return (
      <>
        <EmptyArea onAddClub={onAddClub} />
        <UnknownValuesNote />
      </>
    );
  }
  const shouldShowCity = spansSeveralCities(clubs);

  return (
    <>
      {areFiltersIgnored && <Notice icon={SignalSlashIcon} message={t('list.filtersIgnored')} />}
      {clubs.map((club) => {
        const hasExactFix = nearbyDevice !== null && !nearbyDevice.isApproximate;
        const walkingMinutes = hasExactFix ? estimateWalkingMinutes(club.distanceKm) : undefined;
        return (
          <ClubRow
            key={club.id}
            club={club}
            locationLabel={joinDetails([
              formatDistance(club.distanceKm, nearbyDevice?.isApproximate),
              shouldShowCity && club.city,
            ])}
            note={walkingMinutes ? t('list.walk', { count: walkingMinutes }) : undefined}
            accessory={
              <IconButton
                icon={NavigateIcon}
                color="accentText"
                accessibilityLabel={t('clubs:navigateTo', { name: club.name })}
                onPress={() => openDirections(club)}
              />
            }
          />
        );
      })}
      <UnknownValuesNote />
    </>
  );
}
