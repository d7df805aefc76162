import moment from 'moment';

/** Returns "2 days ago". A `timestamp` after `nowMs`, as a slow clock gives, counts as now. */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
  return moment(Math.min(Date.parse(timestamp), nowMs)).from(nowMs);
}
