import type { ExpoConfig } from 'expo/config';

import { englishBundle, loadBundle } from '../src/i18n/bundles';
import { LANGUAGES } from '../src/i18n/languages';

// `supportsRTL` stays unset: it would reset the direction to the device's at each launch, and
// undo a language chosen in the app.
export const localesPlugin: [string, object] = [
  'expo-localization',
  { supportedLocales: LANGUAGES },
];

/** The reasons that iOS shows in its permission prompts. */
export const nativeLocales: ExpoConfig['locales'] = Object.fromEntries(
  LANGUAGES.map((language) => {
    const { faceId, calendar } = { ...englishBundle, ...loadBundle(language) }.permissionPrompts;
    const ios = {
      NSFaceIDUsageDescription: faceId,
      NSCalendarsUsageDescription: calendar,
      NSCalendarsFullAccessUsageDescription: calendar,
    };
    return [language, { ios }];
  }),
);
