import { loadBundle } from './bundles';
import { LANGUAGES } from './languages';

const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];

const isMessage = (value) =>
  typeof value === 'string' || Object.keys(value).every((key) => PLURAL_CATEGORIES.includes(key));

/** Returns [key, message] pairs. A message is a string, or an object of plural forms. */
function listMessages(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    isMessage(value) ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

const listForms = (message) => (typeof message === 'string' ? [message] : Object.values(message));
const listPlaceholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const ENGLISH = new Map(listMessages(loadBundle('en')));

test('there are 38 languages', () => {
  expect(LANGUAGES).toHaveLength(38);
});

describe.each(LANGUAGES)('the %s bundle', (language) => {
  const messages = listMessages(loadBundle(language));

  test('has exactly the English keys', () => {
    expect(messages.map(([key]) => key).sort()).toEqual([...ENGLISH.keys()].sort());
  });

  test('has the placeholders of each English message', () => {
    const mismatches = messages.filter(([key, message]) => {
      const expected = listPlaceholders(listForms(ENGLISH.get(key)).at(-1));
      // A form for one or two can say its number as a word.
      const withoutCount = (text) =>
        listPlaceholders(text)
          .filter((name) => name !== '%{count}')
          .join();
      return (
        listPlaceholders(message.other ?? message).join() !== expected.join() ||
        listForms(message).some((form) => withoutCount(form) !== withoutCount(expected.join()))
      );
    });

    expect(mismatches).toEqual([]);
  });

  test('has the CLDR categories of each plural', () => {
    const mismatches = messages.filter(([key, message]) => {
      if (typeof ENGLISH.get(key) === 'string') return typeof message !== 'string';
      const rules = new Intl.PluralRules(language, {
        type: key.endsWith('Ordinal') ? 'ordinal' : 'cardinal',
      });
      return (
        Object.keys(message).sort().join() !==
        rules.resolvedOptions().pluralCategories.sort().join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s bundle has no English sentence',
  (language) => {
    const copies = listMessages(loadBundle(language)).filter(
      ([key, message]) => message === ENGLISH.get(key) && /([a-z]{2,} ){3}/i.test(message),
    );

    expect(copies).toEqual([]);
  },
);
