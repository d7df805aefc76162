import { useTranslation } from 'react-i18next';

import { LIST_LENGTH, type AreaClubs } from '@/lib/hooks/discovery/useAreaClubs';
import { useNow } from '@/lib/hooks/useNow';
import { spansSeveralCities } from '@/lib/map/searchArea';
import type { SearchArea } from '@/lib/stores/mapStore';
import { getOpenStatus } from '@/lib/utils/openStatus';
import { joinDetails } from '@/lib/utils/text';

import { ListHeading } from './ListHeading';

interface AreaListHeaderProps {
  area: SearchArea | null;
  areaClubs: AreaClubs;
}

export function AreaListHeader({ area, areaClubs }: AreaListHeaderProps) {
  const { t } = useTranslation('map');
  const nowMs = useNow();
  const { clubs = [], nearbyDevice, isUpdating } = areaClubs;
  const openCount = clubs.filter((club) => getOpenStatus(club, nowMs).isOpen).length;
  const titleKey = area?.source === 'city' && spansSeveralCities(clubs) ? 'region' : area?.source;
  const summary = joinDetails([
    t(clubs.length === LIST_LENGTH ? 'list.nearest' : 'clubCount', { count: clubs.length }),
    area && !nearbyDevice
      ? t(`list.measuredFrom.${area.source}`)
      : openCount > 0 && t('list.openNow', { count: openCount }),
  ]);

  return (
    <ListHeading
      title={t(`list.title.${titleKey ?? 'none'}`, { cityName: area?.cityName })}
      summary={clubs.length > 0 ? summary : undefined}
      isUpdating={isUpdating}
    />
  );
}
