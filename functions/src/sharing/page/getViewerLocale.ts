import { detectLanguage, matchLanguage } from '../../../../src/i18n/languages';
import { createLocale, type Locale } from '../../../../src/i18n/locale';

/** A language with an optional script and region. Intl throws a RangeError for a malformed tag. */
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** `acceptedTags` are those of the Accept-Language header, most preferred first. */
export function getViewerLocale(acceptedTags: string[]): { locale: Locale; localeTag: string } {
  const languageTags = acceptedTags.filter((tag) => LANGUAGE_TAG_PATTERN.test(tag));
  const language = detectLanguage(languageTags);
  return {
    locale: createLocale({ language, languageTags, uses24HourClock: null, firstWeekday: 1 }),
    localeTag: languageTags.find((tag) => matchLanguage(tag) === language) ?? language,
  };
}
