import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { PALETTES } from '../src/theme/tokens';
import { localesPlugin, nativeLocales } from './locales';
import { privacyBlockedPermissions, privacyManifest, privacyPlugins } from './privacy';
import { remindersAndroidPermissions, remindersPlugins } from './reminders';
import { getLinkConfig } from './sharing';
import { widgetEntitlements, widgetInfoPlist, widgetPlugins } from './widgets';

const APP_ID = 'com.yonday.app';

export function createAppConfig(): ExpoConfig {
  const links = getLinkConfig();
  return {
    name: 'Yonday',
    slug: 'yonday',
    scheme: 'yonday',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: nativeLocales,
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
      entitlements: widgetEntitlements,
      privacyManifests: privacyManifest,
      infoPlist: widgetInfoPlist,
      ...links.ios,
    },
    android: {
      package: APP_ID,
      // A device backup would restore the database without its key.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
      permissions: remindersAndroidPermissions,
      blockedPermissions: [...privacyBlockedPermissions],
      ...links.android,
    },
    plugins: [
      ['expo-sqlite', { useSQLCipher: true }],
      [
        'expo-image-picker',
        { photosPermission: false, cameraPermission: false, microphonePermission: false },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 176,
          backgroundColor: PALETTES.light.background,
          dark: { backgroundColor: PALETTES.dark.background },
        },
      ],
      'expo-web-browser',
      localesPlugin,
      ...privacyPlugins,
      ...remindersPlugins,
      ...widgetPlugins,
    ],
  };
}
