import { premiumAdSlot } from '../src/components/ads/premiumAdSlot';
import type { AdSlot } from '../src/services/ads/AdSlot';

/** The production banner, labelled as a test ad. The label shows the personalisation setting. */
export function createFakeAdSlot(): AdSlot {
  return {
    getAd: (request, t) => ({
      ...premiumAdSlot.getAd(request, t),
      label: request.isPersonalised ? 'Personal test ad' : 'Test ad',
    }),
  };
}
