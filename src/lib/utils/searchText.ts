/** The letters that Unicode does not decompose into a base letter and an accent. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

/** Drops case, accents, punctuation and spaces. */
function normalizeForSearch(text: string): string {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s!-/:-@[-`{-~\u02bc\u2010-\u2027]/g, '');
  return [...letters].map((letter) => SPELLINGS[letter] ?? letter).join('');
}

/** The offline search: a normalised substring match. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(searchText);
  return normalizedText !== '' && normalizeForSearch(name).includes(normalizedText);
}
