export const DEFAULT_LANGUAGE = 'en';

/** Each supported language, with its name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the supported language that serves the BCP 47 `tag`. */
export function matchLanguage(tag: string): Language | undefined {
  const [primarySubtag] = tag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** Returns the first supported language of `preferredTags`, or English. */
export function detectLanguage(preferredTags: readonly string[]): Language {
  return preferredTags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}

export function isRightToLeft(language: string): boolean {
  return ['ar', 'fa', 'he', 'ur'].includes(language);
}
