import type { ExpoConfig } from 'expo/config';

import { getSoundFileName, SOUND_IDS } from '../src/domain/reminders/sounds';
import { englishBundle } from '../src/i18n/bundles';
import { PALETTES } from '../src/theme/tokens';

export const remindersAndroidPermissions = ['android.permission.SCHEDULE_EXACT_ALARM'];

export const remindersPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: PALETTES.light.accent,
      sounds: SOUND_IDS.map((soundId) => `./assets/sounds/${getSoundFileName(soundId)}`),
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission: englishBundle.permissionPrompts.calendar,
      remindersPermission: false,
    },
  ],
  // Only sound previews use audio: no microphone and no background playback.
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  'expo-background-task',
];
