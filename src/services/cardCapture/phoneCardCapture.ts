import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { CardCapture } from './CardCapture';

export function createPhoneCardCapture(): CardCapture {
  return {
    capturePng: async (view) =>
      toByteArray(await captureRef(view, { format: 'png', result: 'base64' })),
  };
}
