import type { PremiumFeature } from '../../domain/limits';
import type { Translate } from '../../i18n/translate';

/** Counts only: no title, date or other content of an event. */
export interface AppUsage {
  eventCount: number;
  reminderCount: number;
  widgetCount: number;
}

type AdRequest = { isPersonalised: false } | { isPersonalised: true; usage: AppUsage };

interface Ad {
  /** Marks the banner as an advertisement. */
  label: string;
  text: string;
  /** The Paywall opens for this feature. */
  feature: PremiumFeature;
}

/** Supplies the banner at the bottom of Home. */
export interface AdSlot {
  getAd(request: AdRequest, t: Translate): Ad;
}
