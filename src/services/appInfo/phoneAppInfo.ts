import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

import type { AppInfo } from './AppInfo';

export const phoneAppInfo: AppInfo = {
  version: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  operatingSystem: `${Platform.OS} ${Platform.Version}`,
  // A release build fails if one of these variables is missing.
  publisher: {
    name: process.env.EXPO_PUBLIC_PUBLISHER_NAME ?? '',
    address: process.env.EXPO_PUBLIC_PUBLISHER_ADDRESS ?? '',
    email: process.env.EXPO_PUBLIC_PUBLISHER_EMAIL ?? '',
  },
};
