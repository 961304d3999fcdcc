import type { AdSlot } from '../../services/ads/AdSlot';

export const premiumAdSlot: AdSlot = { Banner: () => null };
