import type { View } from 'react-native';

export interface CardCapture {
  /** Resolves to a PNG of `view` at its size in physical pixels. */
  capturePng(view: View): Promise<Uint8Array>;
}
