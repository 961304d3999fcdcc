import { getLimits, type PremiumFeature } from '../../domain/limits';
import type { AdSlot, AppUsage } from '../../services/ads/AdSlot';

const MIN_EVENT_COUNT_FOR_INSIGHTS = 10;

function pickFeature({ eventCount, reminderCount, widgetCount }: AppUsage): PremiumFeature {
  if (widgetCount >= getLimits(false).widgetCount) return 'widgets';
  if (eventCount >= MIN_EVENT_COUNT_FOR_INSIGHTS) return 'insights';
  return reminderCount > 0 ? 'sounds' : 'themes';
}

/** The app's own banner for Premium. It is chosen on the device, and makes no request. */
export const premiumAdSlot: AdSlot = {
  getAd(request, t) {
    const feature = request.isPersonalised ? pickFeature(request.usage) : 'ads';
    return { label: t('premium.adMark'), text: t(`premium.headlines.${feature}`), feature };
  },
};
