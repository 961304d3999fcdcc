import type { CardCapture } from '../src/services/cardCapture/CardCapture';
import type { FakeDevice } from './fakeDevice';

export function createFakeCardCapture(_device: FakeDevice): CardCapture {
  return {};
}
