import type { ExpoConfig } from 'expo/config';

import { englishBundle } from '../src/i18n/bundles';

export const privacyPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['expo-local-authentication', { faceIDPermission: englishBundle.permissionPrompts.faceId }],
];

/** expo-screen-capture declares this to detect screenshots, which the app does not do. */
export const privacyBlockedPermissions = ['android.permission.READ_MEDIA_IMAGES'];
