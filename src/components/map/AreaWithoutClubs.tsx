import { useTranslation } from 'react-i18next';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useSubmittedClubs } from '@/lib/hooks/clubs/useSubmissions';
import { useMapStore } from '@/lib/stores/mapStore';
import { computeDistanceKm } from '@/lib/utils/distance';
import { MAX_RADIUS_KM } from '@/lib/utils/filters';

export function AreaWithoutClubs({ onAddClub }: { onAddClub: () => void }) {
  const { t } = useTranslation('map');
  const isSmallPhone = useIsSmallPhone();
  const textKey = useHasPendingClubInArea() ? 'pendingClub' : 'noClubs';

  return (
    <EmptyState
      isCondensed={isSmallPhone}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{ label: t(`${textKey}.action`), onPress: onAddClub }}
    />
  );
}

function useHasPendingClubInArea(): boolean {
  const centre = useMapStore((state) => state.area?.centre);
  const hasPendingClubs = Boolean(useCurrentUser()?.pendingClubCount);
  const { data: clubs = [] } = useSubmittedClubs({ enabled: hasPendingClubs });

  if (!hasPendingClubs || !centre) {
    return false;
  }
  return clubs.some(
    (club) => club.status === 'pending' && computeDistanceKm(centre, club) <= MAX_RADIUS_KM,
  );
}
