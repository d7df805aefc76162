import type { Club } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { countCharacters } from './text';

/** Returns "€€". A symbol of several letters is unreadable when repeated, so it gets dots: "zł ••". */
export function formatPriceLevel({
  priceLevel,
  currencySymbol,
}: Pick<Club, 'priceLevel' | 'currencySymbol'>): string | undefined {
  if (priceLevel === null) {
    return undefined;
  }
  return countCharacters(currencySymbol) === 1
    ? currencySymbol.repeat(priceLevel)
    : `${currencySymbol} ${'•'.repeat(priceLevel)}`;
}

export function formatDressCode({
  dressCode,
  isDressCodeFromMembers,
}: Pick<Club, 'dressCode' | 'isDressCodeFromMembers'>): string | undefined {
  if (dressCode === null) {
    return undefined;
  }
  const label = i18n.t(`clubs:dressCodes.${dressCode}`);
  return isDressCodeFromMembers
    ? i18n.t('clubDetail:dressCodeFromMembers', { dressCode: label })
    : label;
}

/** Drops the scheme, "www." and a trailing slash. */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
}

/** Only its creator and moderators can see any other club. */
export function isPublicClub({ status }: Pick<Club, 'status'>): boolean {
  return status === 'approved' || status === 'closed';
}
