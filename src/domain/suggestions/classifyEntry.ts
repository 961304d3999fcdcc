import { normalizeSearchText } from '../searchText';
import type { CalendarEntry } from './calendarEntry';

const KEYWORD_KINDS = ['birthday', 'anniversary', 'trip'] as const;

type KeywordKind = (typeof KEYWORD_KINDS)[number];

export type SuggestionKind = KeywordKind | 'allDay' | 'appointment' | 'routine';

/** Comma-separated words in the user's language that identify each kind in a title. */
export type Keywords = Record<KeywordKind, string>;

/** Always in use, since calendars often mix English with the user's language. */
const ENGLISH_KEYWORDS: Keywords = {
  birthday: 'birthday, bday, b-day, 🎂',
  anniversary: 'anniversary, 💍',
  trip: 'trip, flight, vacation, cruise, honeymoon, getaway, ✈',
};

const KEYWORD_SEPARATORS = /[,،、，]/;
/** "trip" must not match "triple", but "urlaub" must match "Sommerurlaub", and "旅行" has no spaces. */
const WHOLE_WORD_KEYWORD = /^[a-z]{1,5}$/;

function containsKeyword(title: string, keyword: string): boolean {
  return WHOLE_WORD_KEYWORD.test(keyword)
    ? title.split(/[^a-z]+/).includes(keyword)
    : title.includes(keyword);
}

export function createClassifier(keywords: Keywords): (entry: CalendarEntry) => SuggestionKind {
  const keywordLists = KEYWORD_KINDS.map((kind) => ({
    kind,
    keywordList: normalizeSearchText(`${ENGLISH_KEYWORDS[kind]},${keywords[kind]}`)
      .split(KEYWORD_SEPARATORS)
      .map((keyword) => keyword.trim())
      .filter((keyword) => keyword !== ''),
  }));

  return (entry) => {
    if (entry.isInBirthdayCalendar) return 'birthday';
    // A weekly "Trip planning" is a meeting.
    if (entry.frequency === 'daily' || entry.frequency === 'weekly') return 'routine';

    const title = normalizeSearchText(entry.title);
    const match = keywordLists.find(({ keywordList }) =>
      keywordList.some((keyword) => containsKeyword(title, keyword)),
    );
    if (match) return match.kind;
    if (entry.allDay) return 'allDay';
    return entry.frequency === 'monthly' ? 'routine' : 'appointment';
  };
}
