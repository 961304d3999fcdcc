import type { AchievementCode } from '../../domain/achievements';
import type { LandscapeId } from '../../theme/landscapeThemes';
import type { IconName } from '../common/Icon';

export const BADGE_LOOKS = {
  firstEvent: { landscapeId: 'sage', icon: 'flag' },
  tenEvents: { landscapeId: 'dusk', icon: 'albums' },
  yearCountUp: { landscapeId: 'dune', icon: 'sunny' },
  fiveShares: { landscapeId: 'ocean', icon: 'share-social' },
  weekStreak: { landscapeId: 'rose', icon: 'flame' },
  firstCapsule: { landscapeId: 'night', icon: 'mail-open' },
} as const satisfies Record<AchievementCode, { landscapeId: LandscapeId; icon: IconName }>;
