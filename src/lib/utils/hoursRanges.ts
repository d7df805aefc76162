import type { OpeningHours } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { WEEKDAYS } from './openingHours';

const MAX_OPENING_COUNT = 28;

/** The same times on several weekdays: the unit of the hours editor. */
export interface HoursRange extends Omit<OpeningHours, 'weekday'> {
  weekdays: number[];
}

export const BLANK_RANGE = { weekdays: [], open: '23:00', close: '06:00' } satisfies HoursRange;

/** Unknown hours become one blank range, so that the editor has days to tap. */
export function convertToRanges(hours: OpeningHours[]): HoursRange[] {
  const ranges: HoursRange[] = [];
  const hoursFromMonday = WEEKDAYS.flatMap((day) => hours.filter(({ weekday }) => weekday === day));
  for (const { weekday, open, close } of hoursFromMonday) {
    const range = ranges.find(
      (other) => other.open === open && other.close === close && !other.weekdays.includes(weekday),
    );
    if (range) {
      range.weekdays.push(weekday);
    } else {
      ranges.push({ weekdays: [weekday], open, close });
    }
  }
  return ranges.length > 0 ? ranges : [BLANK_RANGE];
}

export function convertToHours(ranges: HoursRange[]): OpeningHours[] {
  return ranges
    .flatMap(({ weekdays, open, close }) => weekdays.map((weekday) => ({ weekday, open, close })))
    .sort((a, b) => a.weekday - b.weekday || a.open.localeCompare(b.open));
}

export function isBlankRange({ weekdays, open, close }: HoursRange): boolean {
  return weekdays.length === 0 && open === BLANK_RANGE.open && close === BLANK_RANGE.close;
}

export function findHoursError(ranges: HoursRange[]): string | undefined {
  if (ranges.some((range) => range.weekdays.length === 0 && !isBlankRange(range))) {
    return i18n.t('clubForm:hours.daysRequired');
  }
  return convertToHours(ranges).length > MAX_OPENING_COUNT
    ? i18n.t('clubForm:hours.tooMany', { count: MAX_OPENING_COUNT })
    : undefined;
}
