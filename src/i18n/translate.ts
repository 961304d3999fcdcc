import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/plurals';

import { englishBundle, loadBundle } from './bundles';
import { DEFAULT_LANGUAGE, isRightToLeft, type Language } from './languages';

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type KeysOf<Bundle> = {
  [Key in keyof Bundle & string]: Bundle[Key] extends string
    ? Key
    : keyof Bundle[Key] extends PluralCategory
      ? Key
      : `${Key}.${KeysOf<Bundle[Key]>}`;
}[keyof Bundle & string];

export type TranslationKey = KeysOf<typeof englishBundle>;

/** Numbers are formatted for the locale. `count` also selects the plural form. */
export type TranslationValues = Record<string, string | number>;

export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

const FIRST_STRONG_ISOLATE = '\u2068';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a Latin title intact inside a right-to-left sentence. */
function isolateText(text: string): string {
  // Text that contains an isolate was translated, and may have no letter outside its isolates.
  const isolate = text.includes(FIRST_STRONG_ISOLATE)
    ? RIGHT_TO_LEFT_ISOLATE
    : FIRST_STRONG_ISOLATE;
  return `${isolate}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

function getPluralRule(language: Language) {
  return pluralRules[language === 'pt-PT' ? 'pt_PT' : (language.split('-')[0] as 'en')];
}

function createI18n(language: Language, isOrdinal: boolean): I18n {
  const i18n = new I18n(
    { [DEFAULT_LANGUAGE]: englishBundle },
    { locale: language, defaultLocale: DEFAULT_LANGUAGE, enableFallback: true },
  );
  i18n.translations[language] = loadBundle(language);
  const selectCategory = getPluralRule(language);
  // An English fallback lacks categories such as "few", and then uses "other".
  i18n.pluralization.register(language, (_i18n, count) => [
    selectCategory(count, isOrdinal),
    'other',
  ]);
  return i18n;
}

/** A key that ends in "Ordinal" has CLDR's ordinal forms (1st, 2nd) instead of the cardinal ones. */
export function createTranslate(
  language: Language,
  formatNumber: (value: number) => string,
): Translate {
  function formatValue(value: string | number): string {
    if (typeof value === 'number') return formatNumber(value);
    return isRightToLeft(language) ? isolateText(value) : value;
  }

  // One pass, so that a placeholder typed in a user's title stays text.
  const interpolate: I18n['interpolate'] = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
      name in values ? formatValue(values[name]) : placeholder,
    );
  const cardinal = Object.assign(createI18n(language, false), { interpolate });
  const ordinal = Object.assign(createI18n(language, true), { interpolate });

  return (key, values) => (key.endsWith('Ordinal') ? ordinal : cardinal).t(key, values);
}
