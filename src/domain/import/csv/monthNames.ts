import { normalizeSearchText } from '../../searchText';

const ENGLISH_MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Languages that write months as words. Those that write numbers, such as Japanese, need no table. */
const LANGUAGES =
  'ar bg bn ca cs da de el es et fi fil fr he hi hr hu id it lt lv ms nb nl pl pt ro ru sk sl sr sv tr uk'.split(
    ' ',
  );

/** With a day, because Slavic languages and Greek inflect the month. */
const FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
];

/** A run of characters other than ASCII digits, punctuation and white space. */
export const WORD_PATTERN = /[^\s\d!-/:-@[-`{-~]+/g;

let monthsByWord: Map<string, Set<number>> | undefined;

function collectMonthWords(): Map<string, Set<number>> {
  const words = new Map<string, Set<number>>();
  for (const language of LANGUAGES) {
    for (const options of FORMATS) {
      const format = new Intl.DateTimeFormat(`${language}-u-ca-gregory-nu-latn`, {
        ...options,
        timeZone: 'UTC',
      });
      for (let month = 1; month <= 12; month += 1) {
        const text = normalizeSearchText(format.format(Date.UTC(2000, month - 1, 15)));
        for (const word of text.match(WORD_PATTERN) ?? []) {
          words.set(word, (words.get(word) ?? new Set<number>()).add(month));
        }
      }
    }
  }
  return words;
}

/**
 * Returns 1 to 12 for a normalized word. A word with two meanings gives undefined: "listopad" is
 * October in Croatian and November in Polish.
 */
export function findMonth(word: string): number | undefined {
  if (word.length < 3) return undefined;
  const englishIndex = ENGLISH_MONTHS.findIndex((name) => name.startsWith(word));
  if (englishIndex >= 0) return englishIndex + 1;

  monthsByWord ??= collectMonthWords();
  const months = [...(monthsByWord.get(word) ?? [])];
  return months.length === 1 ? months[0] : undefined;
}
