import { createFormatter, type Formatter } from './formatter';
import { detectLanguage, isRightToLeft, type Language, matchLanguage } from './languages';
import { createTranslate, type Translate } from './translate';

export interface LocalePreferences {
  /** The language setting: a language tag, or 'system'. */
  language: string;
  languageTags: string[];
  uses24HourClock: boolean | null;
  firstWeekday: number;
}

export interface Locale extends Formatter {
  language: Language;
  isRightToLeft: boolean;
  /** 1 (Monday) to 7 (Sunday). */
  firstWeekday: number;
  t: Translate;
}

export function createLocale(preferences: LocalePreferences): Locale {
  const language = detectLanguage([preferences.language, ...preferences.languageTags]);
  // The device's own tag adds the region, which decides between "22 Jan" and "Jan 22".
  const deviceTag = preferences.languageTags.find((tag) => matchLanguage(tag) === language);
  const [localeTag = language] = deviceTag?.split('-u-') ?? [];
  const formatter = createFormatter(localeTag, preferences.uses24HourClock);
  return {
    ...formatter,
    language,
    isRightToLeft: isRightToLeft(language),
    firstWeekday: preferences.firstWeekday,
    t: createTranslate(language, formatter.formatNumber),
  };
}
