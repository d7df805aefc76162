import { genreValues, type Genre } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { matchesSearchText } from './searchText';

/** A shorter text is part of too many genres. */
const MIN_TEXT_LENGTH = 3;

/** Returns the genres that `text` names, as "tech" or "techno clubs" names Techno. */
export function findGenres(text: string): Genre[] {
  const genreText = text.replace(/\s+clubs?$/i, '').replace(/\s(and|n)\s/i, ' ');
  if (genreText.length < MIN_TEXT_LENGTH) {
    return [];
  }
  return genreValues.filter((genre) =>
    [genre, i18n.t(`clubs:genres.${genre}`)].some((name) => matchesSearchText(name, genreText)),
  );
}
