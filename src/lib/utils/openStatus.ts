import moment from 'moment';

import type { ClubSummary, OpeningInterval } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { getNightDate } from './nights';

interface OpenStatus {
  isOpen: boolean;
  label: string;
}

/** Compares the server's opening intervals with `nowMs`. Times are shown in the club's zone. */
export function getOpenStatus(
  club: Pick<ClubSummary, 'status' | 'openingIntervals'>,
  nowMs: number,
): OpenStatus {
  if (club.status !== 'approved') {
    return { isOpen: false, label: i18n.t(`clubs:status.${club.status}`) };
  }
  const interval = club.openingIntervals.find(({ closesAt }) => Date.parse(closesAt) > nowMs);
  if (!interval) {
    return { isOpen: false, label: i18n.t('clubs:opening.unknown') };
  }
  const opensAt = moment.parseZone(interval.opensAt);
  if (opensAt.isAfter(nowMs)) {
    const clubNow = moment(nowMs).utcOffset(opensAt.utcOffset());
    const isTonight = getNightDate(opensAt) === getNightDate(clubNow);
    const time = opensAt.format(isTonight ? 'HH:mm' : 'ddd HH:mm');
    return { isOpen: false, label: i18n.t('clubs:opening.opens', { time }) };
  }
  return { isOpen: true, label: describeClosing(interval, nowMs) };
}

function describeClosing(interval: OpeningInterval, nowMs: number): string {
  const closesAt = moment.parseZone(interval.closesAt);
  const remainingDays = closesAt.diff(nowMs, 'days');
  if (remainingDays >= 7) {
    return i18n.t('clubs:opening.always');
  }
  if (remainingDays >= 1) {
    return i18n.t('clubs:opening.until', { time: closesAt.format('ddd HH:mm') });
  }
  return interval.isOpenEnded
    ? i18n.t('clubs:opening.untilLate')
    : i18n.t('clubs:opening.until', { time: closesAt.format('HH:mm') });
}
