import type { AdSlot } from '../src/services/ads/AdSlot';

export function createFakeAdSlot(): AdSlot {
  return { Banner: () => null };
}
