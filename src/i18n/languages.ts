export const DEFAULT_LANGUAGE = 'en';

/** Each supported language, with its name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  bn: 'বাংলা',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  es: 'Español',
  fa: 'فارسی',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Former and macro language codes that devices still report. */
const LANGUAGE_ALIASES: Record<string, Language> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Returns the supported language that serves the BCP 47 `tag`. */
export function matchLanguage(tag: string): Language | undefined {
  const [primarySubtag = '', ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh') {
    // The script comes before the region, and overrides it.
    return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
  }
  if (primarySubtag === 'pt')
    return subtags.length === 0 || subtags.includes('br') ? 'pt-BR' : 'pt-PT';
  const code = Object.hasOwn(LANGUAGE_ALIASES, primarySubtag)
    ? LANGUAGE_ALIASES[primarySubtag]
    : primarySubtag;
  return LANGUAGES.find((language) => language === code);
}

/** Returns the first supported language of `preferredTags`, or English. */
export function detectLanguage(preferredTags: readonly string[]): Language {
  return preferredTags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}

export function isRightToLeft(language: string): boolean {
  return ['ar', 'fa', 'he', 'ur'].includes(language);
}
