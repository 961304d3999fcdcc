import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import type { PushService } from './PushService';

export function createPhonePush(): PushService {
  return {
    register: async () => (await getDevicePushTokenAsync()).data,
    onMessage(listener) {
      const subscription = addNotificationReceivedListener(({ request: { trigger } }) => {
        // The app's own reminders arrive through the same listener.
        if (trigger && 'type' in trigger && trigger.type === 'push') listener();
      });
      return () => subscription.remove();
    },
  };
}
