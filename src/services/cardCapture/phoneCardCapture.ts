import type { CardCapture } from './CardCapture';

export function createPhoneCardCapture(): CardCapture {
  return {};
}
