import { deepEqual } from 'fast-equals';
import type { z } from 'zod';

import type { achievementSchema } from './achievement';
import type { capsuleSchema } from './capsule';

type Achievement = z.infer<typeof achievementSchema>;
type Capsule = z.infer<typeof capsuleSchema>;

function getEarliestInstant(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  return Date.parse(first) <= Date.parse(second) ? first : second;
}

/** For a preference, where the earlier choice is not worth a review. */
export function keepLater<Content>(later: Content): Content {
  return later;
}

export function mergeAchievements(later: Achievement, earlier: Achievement): Achievement {
  return {
    ...earlier,
    ...later,
    unlockedAt: getEarliestInstant(later.unlockedAt, earlier.unlockedAt),
    progress: Math.max(later.progress, earlier.progress),
  };
}

/** Opening the same capsule on two devices is not a conflict. Any other difference is. */
export function mergeCapsules(later: Capsule, earlier: Capsule): Capsule | null {
  const openedAt = getEarliestInstant(later.openedAt, earlier.openedAt);
  return deepEqual({ ...later, openedAt }, { ...earlier, openedAt })
    ? { ...later, openedAt }
    : null;
}
