/** The features that open the Paywall. */
export type PremiumFeature =
  | 'widgets'
  | 'liveActivities'
  | 'themes'
  | 'suggestions'
  | 'watermark'
  | 'capsules'
  | 'insights'
  | 'sounds'
  | 'ads'
  | 'prioritySupport';

const FREE_LIMITS = {
  widgetCount: 2,
  liveActivityCount: 1,
  hasAnimatedLiveActivities: false,
  hasPremiumThemes: false,
  hasSuggestions: false,
  canRemoveWatermark: false,
  canCreateCapsules: false,
  hasInsights: false,
  hasCustomSounds: false,
  isAdFree: false,
  hasPrioritySupport: false,
};

export type Limits = typeof FREE_LIMITS;

const PREMIUM_LIMITS: Limits = {
  widgetCount: Infinity,
  liveActivityCount: 5,
  hasAnimatedLiveActivities: true,
  hasPremiumThemes: true,
  hasSuggestions: true,
  canRemoveWatermark: true,
  canCreateCapsules: true,
  hasInsights: true,
  hasCustomSounds: true,
  isAdFree: true,
  hasPrioritySupport: true,
};

export function getLimits(isPremium: boolean): Limits {
  return isPremium ? PREMIUM_LIMITS : FREE_LIMITS;
}
