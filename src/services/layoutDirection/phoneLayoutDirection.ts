import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from './LayoutDirection';

export const phoneLayoutDirection: LayoutDirection = {
  apply(isRightToLeft) {
    // `allowRTL(false)` gives a left-to-right layout on a right-to-left device.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return I18nManager.isRTL === isRightToLeft ? 'applied' : 'needsRestart';
  },
  restartApp: () => reloadAppAsync('The layout direction changed'),
};
