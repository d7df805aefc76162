import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubSummary } from '@/lib/api/schema';
import { useWrite } from '@/lib/hooks/useWrite';
import { userKeys } from '@/lib/query/keys';
import { formatAddress } from '@/lib/utils/clubText';
import { buildSharedMapUrl } from '@/lib/utils/mapUrls';
import { showPointsToast } from '@/lib/utils/toast';

/** Opens the share sheet, and claims the points only if it reports completion. */
export function useRecommendClub() {
  const { api, sharing } = useServices();
  const { t } = useTranslation('clubs');

  return useWrite({
    write: async (club: ClubSummary) => {
      const message = t('shareMessage', {
        name: club.name,
        address: formatAddress(club),
        mapUrl: buildSharedMapUrl(club),
      });
      if (await sharing.shareText(message)) {
        showPointsToast((await api.clubs.recommendClub(club.id)).pointsAwarded);
      }
    },
    invalidates: [userKeys.all],
  });
}
