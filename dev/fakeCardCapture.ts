import type { CardCapture } from '../src/services/cardCapture/CardCapture';
import type { FakeDevice } from './fakeDevice';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** For Jest, which draws no pixels. The browser preview uses the real capture. */
export function createFakeCardCapture(_device: FakeDevice): CardCapture {
  return { capturePng: async () => PNG_SIGNATURE };
}
