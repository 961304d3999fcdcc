import type { Notifications } from './Notifications';

export function createPhoneNotifications(): Notifications {
  return {};
}
