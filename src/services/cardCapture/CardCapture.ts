import type { View } from 'react-native';

export type CapturableView = View;

export interface CardCapture {
  /** Resolves to a PNG of `view` at its size in physical pixels. */
  capturePng(view: CapturableView): Promise<Uint8Array>;
}
