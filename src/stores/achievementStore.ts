import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Achievement,
  type AchievementCode,
  type AchievementContext,
  getAchievement,
  listUnlockable,
} from '../domain/achievements';
import type { RecordEdit } from '../domain/records/recordTypes';
import { createTaskQueue } from '../domain/taskQueue';
import { getDateAt } from '../domain/time/calendar';
import { addVisit, countStreakDays } from '../domain/visitStreak';
import { subscribeToResume } from './deviceStore';
import { defineDeviceValue } from './deviceValue';
import type { RecordData } from './recordStore';
import type { CoreStores, Stores } from './Stores';

export const visitDates = defineDeviceValue('visitDates', z.array(z.iso.date()), []);

export interface AchievementState {
  /** Unlocked on this device and not yet celebrated, oldest first. */
  celebrationQueue: AchievementCode[];
  finishCelebration(code: AchievementCode): void;
  /** Counts today's visit and unlocks what has been earned. Never rejects. */
  checkProgress(): Promise<void>;
  /** Never rejects. */
  recordShare(): Promise<void>;
  start(): () => void;
}

export type AchievementStore = StoreApi<AchievementState>;

function createEdit(achievement: Achievement): RecordEdit {
  return { type: 'achievement', id: achievement.code, content: achievement };
}

export function createAchievementStore(
  stores: CoreStores & Pick<Stores, 'sync'>,
): AchievementStore {
  const { clock, device, records, sync, diagnostics } = stores;
  const enqueue = createTaskQueue();
  const logError = (error: unknown) => diagnostics.getState().logError('achievements.save', error);

  function getContext(data: RecordData): AchievementContext {
    return {
      tables: data.active,
      visitDayCount: countStreakDays(visitDates.read(data)),
      nowMs: clock.getNowMs(),
      timeZone: device.getState().timeZone,
    };
  }

  async function recordVisit() {
    const { isForeground, timeZone } = device.getState();
    if (!isForeground) return;
    const today = getDateAt(clock.getNowMs(), timeZone);
    await visitDates.update(records, (dates) => addVisit(dates, today));
  }

  async function unlockEarned(): Promise<AchievementCode[]> {
    if (listUnlockable(getContext(records.getState())).length === 0) return [];
    // Another device may already have unlocked and celebrated the same achievement.
    await sync.getState().syncNow();

    let unlocked: Achievement[] = [];
    await records.getState().save((data) => {
      const unlockedAt = new Date(clock.getNowMs()).toISOString();
      unlocked = listUnlockable(getContext(data)).map((earned) => ({ ...earned, unlockedAt }));
      return unlocked.map(createEdit);
    });
    return unlocked.map(({ code }) => code);
  }

  function planShare(data: RecordData): RecordEdit[] {
    const shares = getAchievement('fiveShares', getContext(data));
    if (shares.progress === shares.target) return [];
    return [createEdit({ ...shares, progress: shares.progress + 1 })];
  }

  return createStore<AchievementState>((set, get) => ({
    celebrationQueue: [],

    finishCelebration: (code) =>
      set({ celebrationQueue: get().celebrationQueue.filter((queued) => queued !== code) }),

    checkProgress: () =>
      enqueue(async () => {
        await recordVisit();
        const codes = await unlockEarned();
        if (codes.length > 0) set({ celebrationQueue: [...get().celebrationQueue, ...codes] });
      }).catch(logError),

    // The commit triggers `checkProgress`, so the caller does not wait for a sync.
    recordShare: () => records.getState().save(planShare).catch(logError),

    start() {
      const { checkProgress } = get();
      void checkProgress();
      const unsubscribers = [
        subscribeToResume(device, checkProgress),
        records.getState().subscribeToCommits(({ put = [] }) => {
          if (put.length > 0) void checkProgress();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  }));
}
