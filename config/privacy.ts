import type { ExpoConfig } from 'expo/config';

export const privacyPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['expo-local-authentication', { faceIDPermission: 'Yonday uses Face ID to unlock your events.' }],
];

/** expo-screen-capture declares this to detect screenshots, which the app does not do. */
export const privacyBlockedPermissions = ['android.permission.READ_MEDIA_IMAGES'];
