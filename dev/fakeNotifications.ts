import { HOUR_MS } from '../src/domain/time/localTime';
import type {
  NotificationRequest,
  Notifications,
  NotificationTarget,
} from '../src/services/notifications/Notifications';
import type { FakeDevice } from './fakeDevice';
import { createFakePermission } from './fakePermission';

const SYSTEM_PENDING_LIMIT = 64;

export type FakeNotifications = ReturnType<typeof createFakeNotifications>;

/** Delivers by the device's clock, with iOS's limits and Android's inexact alarms. */
export function createFakeNotifications(device: FakeDevice) {
  const pending = new Map<string, { request: NotificationRequest; deliverAtMs: number }>();
  const channelNames = new Map<string | null, string>();
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  let delivered: NotificationRequest[] = [];
  let unreportedTap: NotificationTarget | null = null;

  const getPermissions = () => device.overrides.getState().permissions;
  const canScheduleExactAlarms = () => getPermissions().exactAlarms === 'granted';

  function deliverDue() {
    for (const { request, deliverAtMs } of pending.values()) {
      if (deliverAtMs > device.getNowMs()) continue;
      pending.delete(request.id);
      if (getPermissions().notifications === 'granted') delivered.push(request);
    }
  }

  /** Soonest first. */
  function listPending(): NotificationRequest[] {
    deliverDue();
    return [...pending.values()]
      .map(({ request }) => request)
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  function listDelivered(): NotificationRequest[] {
    deliverDue();
    return [...delivered];
  }

  function simulateTap({ target }: Pick<NotificationRequest, 'target'>) {
    unreportedTap = tapListeners.size === 0 ? target : null;
    if (target) tapListeners.forEach((listener) => listener(target));
  }

  const permission = createFakePermission(device, 'notifications');
  const notifications: Notifications = {
    ...permission,
    canScheduleExactAlarms,
    requestExactAlarms: async () => device.setPermission('exactAlarms', 'granted'),
    setChannel: async ({ soundId, name }) => void channelNames.set(soundId, name),
    listScheduled: async () =>
      listPending().map((request) => ({ ...request, isAlarmConfirmed: true })),
    async schedule(request) {
      if (request.fireAtMs <= device.getNowMs()) {
        throw new Error(`fireAtMs of notification ${request.id} is in the past`);
      }
      if (!pending.has(request.id) && pending.size >= SYSTEM_PENDING_LIMIT) {
        throw new Error(`More than ${SYSTEM_PENDING_LIMIT} pending notifications`);
      }
      const delayMs = canScheduleExactAlarms() ? 0 : HOUR_MS;
      pending.set(request.id, { request, deliverAtMs: request.fireAtMs + delayMs });
    },
    cancel: async (id) => void pending.delete(id),
    async dismissDelivered() {
      deliverDue();
      delivered = [];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      simulateTap({ target: unreportedTap });
      return () => tapListeners.delete(listener);
    },
  };

  const { system } = permission;
  return { ...notifications, system, channelNames, listPending, listDelivered, simulateTap };
}
