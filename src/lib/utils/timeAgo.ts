import moment from 'moment';

import { i18n } from '@/lib/i18n';

/** Returns "2 days ago". A `timestamp` after `nowMs`, as a slow clock gives, counts as now. */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
  const time = moment(timestamp);
  return moment(nowMs).diff(time, 'minutes') < 1 ? i18n.t('justNow') : time.from(nowMs);
}
