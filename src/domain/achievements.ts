import { getEventChildren, type RecordTables } from './records/recordTables';
import { canCountUp, getStreakSummary } from './resets';
import { DAY_MS } from './time/localTime';

/** Everything that the rules measure. */
export interface AchievementContext {
  tables: RecordTables;
  visitDayCount: number;
  nowMs: number;
  timeZone: string;
}

const YEAR_DAY_COUNT = 365;
/** A counter's days exceed the elapsed time by less than this, in any pair of time zones. */
const ZONE_MARGIN_DAYS = 3;

/** Visits the oldest events first and stops early, because each exact count needs Intl. */
function getLongestCountUpDays({ tables, nowMs, timeZone }: AchievementContext): number {
  const candidates = [...tables.event.values()]
    .filter(canCountUp)
    .map((event) => ({ event, elapsedDays: (nowMs - Date.parse(event.targetAt)) / DAY_MS }))
    .sort((first, second) => second.elapsedDays - first.elapsedDays);

  let longestDays = 0;
  for (const { event, elapsedDays } of candidates) {
    if (longestDays >= Math.min(YEAR_DAY_COUNT, elapsedDays + ZONE_MARGIN_DAYS)) break;
    const resets = getEventChildren(tables, 'reset', event.id);
    longestDays = Math.max(longestDays, getStreakSummary(event, resets, nowMs, timeZone).bestDays);
  }
  return longestDays;
}

function countOpenedCapsules({ tables }: AchievementContext): number {
  return [...tables.capsule.values()].filter((capsule) => capsule.openedAt !== null).length;
}

function getShareCount(tables: RecordTables): number {
  return tables.achievement.get('fiveShares')?.progress ?? 0;
}

const RULES = {
  firstEvent: { target: 1, measure: ({ tables }) => tables.event.size },
  tenEvents: { target: 10, measure: ({ tables }) => tables.event.size },
  yearCountUp: { target: YEAR_DAY_COUNT, measure: getLongestCountUpDays },
  fiveShares: { target: 5, measure: ({ tables }) => getShareCount(tables) },
  weekStreak: { target: 7, measure: ({ visitDayCount }) => visitDayCount },
  firstCapsule: { target: 1, measure: countOpenedCapsules },
} satisfies Record<string, { target: number; measure(context: AchievementContext): number }>;

export type AchievementCode = keyof typeof RULES;

export interface Achievement {
  code: AchievementCode;
  unlockedAt: string | null;
  /** From 0 to `target`. */
  progress: number;
  target: number;
}

export function getAchievement(code: AchievementCode, context: AchievementContext): Achievement {
  const { target, measure } = RULES[code];
  const unlockedAt = context.tables.achievement.get(code)?.unlockedAt ?? null;
  const progress = unlockedAt ? target : Math.min(measure(context), target);
  return { code, unlockedAt, progress, target };
}

export function listAchievements(context: AchievementContext): Achievement[] {
  return (Object.keys(RULES) as AchievementCode[]).map((code) => getAchievement(code, context));
}

/** The achievements that have reached their target and are still locked. */
export function listUnlockable(context: AchievementContext): Achievement[] {
  return listAchievements(context).filter(
    ({ unlockedAt, progress, target }) => unlockedAt === null && progress === target,
  );
}
