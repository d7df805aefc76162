import type { QueryOf } from '@/lib/api/types';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;

/** The filters as the API takes them. An inactive filter is absent. */
export type Filters = Omit<QueryOf<'listNearbyClubs'>, 'lat' | 'lng'>;

/** Applies `changes` and drops what is inactive, so that equal filters have equal query keys. */
export function mergeFilters(filters: Filters, changes: Filters): Filters {
  const isActive = ([name, value]: [string, unknown]) =>
    Array.isArray(value)
      ? value.length > 0
      : Boolean(value) && !(name === 'radius' && value === MAX_RADIUS_KM);
  return Object.fromEntries(Object.entries({ ...filters, ...changes }).filter(isActive));
}

export function countActiveFilters(filters: Filters): number {
  return Object.keys(filters).length;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
