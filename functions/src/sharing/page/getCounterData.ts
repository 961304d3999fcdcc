import type { Locale } from '../../../../src/i18n/locale';
import type { TranslationKey } from '../../../../src/i18n/translate';
import type { CounterData, PluralForms } from './counterView';

/** These reach every CLDR plural category that a whole number has in a supported language. */
const SAMPLE_COUNTS = [0, 1, 2, 3, 5, 11, 20, 100];

/** Extracts the few labels that the browser needs, so that it loads no language bundle. */
export function getCounterData(targetAt: string, { t }: Locale, localeTag: string): CounterData {
  const pluralRules = new Intl.PluralRules(localeTag);
  const getForms = (key: TranslationKey): PluralForms =>
    Object.fromEntries(
      SAMPLE_COUNTS.map((count) => [pluralRules.select(count), t(key, { count })]),
    );

  return {
    targetAt,
    localeTag,
    todayText: t('counter.today'),
    labels: {
      countdown: getForms('counter.countdown.days'),
      countup: getForms('counter.countup.days'),
      hours: getForms('counter.unit.hours'),
      minutes: getForms('counter.unit.minutes'),
      seconds: getForms('counter.unit.seconds'),
    },
  };
}
