import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { PointAction } from '@/lib/api/schema';
import { pointKeys } from '@/lib/query/keys';

export function usePointRules() {
  const { api } = useServices();

  return useQuery({ queryKey: pointKeys.rules, queryFn: () => api.points.getPointRules() });
}

/** Returns the points that `action` earns, or undefined until the rules have loaded. */
export function useActionPoints(action: PointAction): number | undefined {
  return usePointRules().data?.actions.find((rule) => rule.action === action)?.points;
}
