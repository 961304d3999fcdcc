import { detectLanguage, isRightToLeft } from '../src/i18n/languages';
import type { LayoutDirection } from '../src/services/layoutDirection/LayoutDirection';
import type { FakeDevice } from './fakeDevice';

/** Starts in the direction of the device's language, as a phone does. */
export function createFakeLayoutDirection(device: FakeDevice): LayoutDirection {
  return {
    apply: (isRequestedRightToLeft) =>
      isRequestedRightToLeft === isRightToLeft(detectLanguage(device.getSettings().languageTags))
        ? 'applied'
        : 'needsRestart',
    restartApp: async () => undefined,
  };
}
