import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { clubKeys } from '@/lib/query/keys';

export function useManagedClubs() {
  const { api } = useServices();

  return useQuery({
    queryKey: clubKeys.managed,
    queryFn: () => api.clubs.listManagedClubs(),
    staleTime: 0,
  });
}
