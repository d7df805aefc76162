import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { geoKeys } from '@/lib/query/keys';

export function useHotspots() {
  const { api } = useServices();

  return useQuery({
    queryKey: geoKeys.hotspots,
    queryFn: async () => (await api.geo.listHotspots()).items,
  });
}
