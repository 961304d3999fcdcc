import { deepEqual } from 'fast-equals';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLimits } from '../domain/limits';
import { createTaskQueue } from '../domain/taskQueue';
import {
  type LiveActivity,
  type LiveActivityContent,
  liveActivitySchema,
} from '../domain/widgets/liveActivity';
import { defineDeviceValue } from './deviceValue';
import type { CoreStores, Stores } from './Stores';
import { buildLiveActivity } from './widgets/buildLiveActivity';
import { listDisplaySources, readDisplayContext } from './widgets/displayedEvent';
import { startAutoRefresh } from './widgets/startAutoRefresh';

/** The running activities, oldest first. */
export const liveActivitiesValue = defineDeviceValue<LiveActivity[]>(
  'liveActivities',
  z.array(liveActivitySchema),
  [],
);

export type StartResult = 'started' | 'denied' | 'limitReached';

interface LiveActivityState {
  startActivity(eventId: string): Promise<StartResult>;
  stopActivity(eventId: string): Promise<void>;
  /** Makes the system's activities and the stored ones agree, and updates them. Never rejects. */
  reconcile(): Promise<void>;
  start(): () => void;
}

export type LiveActivityStore = StoreApi<LiveActivityState>;

export function createLiveActivityStore(
  stores: CoreStores & Pick<Stores, 'entitlement'>,
): LiveActivityStore {
  const { services, records, entitlement, clock, device, diagnostics } = stores;
  const system = services.liveActivities;
  const enqueue = createTaskQueue();
  const sentContents = new Map<string, LiveActivityContent>();

  const readActivities = () => liveActivitiesValue.read(records.getState());
  const getLimit = () => getLimits(entitlement.getState().isPremium).liveActivityCount;
  const storeActivities = (activities: LiveActivity[]) =>
    liveActivitiesValue.update(records, (stored) =>
      deepEqual(stored, activities) ? stored : activities,
    );

  function buildContent(eventId: string, startedMs: number): LiveActivityContent | undefined {
    const context = readDisplayContext(stores);
    const event = context.tables.event.get(eventId);
    return event && buildLiveActivity(context, event, startedMs, clock.getNowMs());
  }

  async function reconcileActivities(): Promise<void> {
    const systemIds = await system.listIds();
    const running: LiveActivity[] = [];
    for (const activity of readActivities()) {
      const { eventId, systemActivityId, startedAt, endsAt } = activity;
      const content = buildContent(eventId, Date.parse(startedAt));
      const isActive =
        systemIds.includes(systemActivityId) && Date.parse(endsAt) > clock.getNowMs();
      if (!content || !isActive || running.length >= getLimit()) continue;

      if (!deepEqual(content, sentContents.get(systemActivityId))) {
        await system.update(systemActivityId, content);
        sentContents.set(systemActivityId, content);
      }
      running.push({ ...activity, animated: content.isAnimated });
    }
    for (const systemId of systemIds) {
      if (!running.some(({ systemActivityId }) => systemActivityId === systemId)) {
        await system.end(systemId);
      }
    }
    await storeActivities(running);
  }

  async function startActivity(eventId: string): Promise<StartResult> {
    await reconcileActivities();
    const activities = readActivities();
    if (activities.some((activity) => activity.eventId === eventId)) return 'started';
    if (activities.length >= getLimit()) return 'limitReached';
    if (!(await system.requestPermission())) return 'denied';

    const content = buildContent(eventId, clock.getNowMs());
    if (!content) throw new Error(`No event has the eventId ${eventId}`);
    const activity = {
      id: services.cryptography.createId(),
      eventId,
      systemActivityId: await system.start(content),
      animated: content.isAnimated,
      startedAt: new Date(content.startedMs).toISOString(),
      endsAt: new Date(content.endsMs).toISOString(),
    };
    sentContents.set(activity.systemActivityId, content);
    await storeActivities([...activities, activity]);
    return 'started';
  }

  async function stopActivity(eventId: string): Promise<void> {
    await storeActivities(readActivities().filter((activity) => activity.eventId !== eventId));
    await reconcileActivities();
  }

  return createStore<LiveActivityState>((_set, get) => ({
    startActivity: (eventId) => enqueue(() => startActivity(eventId)),
    stopActivity: (eventId) => enqueue(() => stopActivity(eventId)),
    reconcile: () =>
      enqueue(reconcileActivities).catch((error) =>
        diagnostics.getState().logError('liveActivities.reconcile', error),
      ),
    start: () => startAutoRefresh(device, listDisplaySources(stores), get().reconcile),
  }));
}
