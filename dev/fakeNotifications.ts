import type { Notifications } from '../src/services/notifications/Notifications';
import type { FakeDevice } from './fakeDevice';

export function createFakeNotifications(_device: FakeDevice): Notifications {
  return {};
}
