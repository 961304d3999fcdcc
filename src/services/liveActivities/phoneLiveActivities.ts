import { requireNativeModule } from 'expo';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import type { LiveActivityService } from './LiveActivityService';

/** modules/live-activities */
interface LiveActivitiesModule {
  isEnabled(): boolean;
  listIds(): Promise<string[]>;
  start(json: string): Promise<string>;
  update(id: string, json: string): Promise<void>;
  end(id: string): Promise<void>;
}

export function createPhoneLiveActivities(): LiveActivityService {
  const nativeModule = requireNativeModule<LiveActivitiesModule>('YondayLiveActivities');
  return {
    async requestPermission() {
      // iOS has a separate setting, and asks about it on the first activity.
      if (Platform.OS === 'android') await requestPermissionsAsync();
      return nativeModule.isEnabled();
    },
    listIds: () => nativeModule.listIds(),
    start: (content) => nativeModule.start(JSON.stringify(content)),
    update: (id, content) => nativeModule.update(id, JSON.stringify(content)),
    end: (id) => nativeModule.end(id),
  };
}
