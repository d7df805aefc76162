import moment from 'moment';

import type { PointEntry } from '@/lib/api/schema';

export function formatMonth(timestamp: string): string {
  return moment(timestamp).format('MMMM YYYY');
}

/** Gives the first entry of each month a `monthTitle`. */
export function addMonthTitles(entries: PointEntry[]): (PointEntry & { monthTitle?: string })[] {
  const months = entries.map((entry) => formatMonth(entry.createdAt));
  return entries.map((entry, index) =>
    months[index] === months[index - 1] ? entry : { ...entry, monthTitle: months[index] },
  );
}
