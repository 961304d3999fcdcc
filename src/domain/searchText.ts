/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Removes differences of case and accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(/[ßæœøđłıς’]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

/** The predicate takes normalized text, and is true if it contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
