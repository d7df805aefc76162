const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Joins the parts that are present, as in "350 m · Techno". */
export function joinDetails(
  parts: (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns the first character of each of the first `wordCount` words, ignoring punctuation and emoji. */
export function getInitials(name: string, wordCount = 2): string {
  const words = name.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [name];
  return words
    .slice(0, wordCount)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Returns the same option for the same `seed` every time. */
export function pickBySeed<Options extends readonly unknown[]>(
  options: Options,
  seed: string,
): Options[number] {
  const hash = [...seed].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return options[hash % options.length];
}
