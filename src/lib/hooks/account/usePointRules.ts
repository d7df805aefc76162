import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { pointKeys } from '@/lib/query/keys';

export function usePointRules() {
  const { api } = useServices();

  return useQuery({ queryKey: pointKeys.rules, queryFn: () => api.points.getPointRules() });
}
