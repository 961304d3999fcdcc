import type { ExpoConfig } from 'expo/config';

import { englishBundle } from '../src/i18n/bundles';

export const privacyPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['expo-local-authentication', { faceIDPermission: englishBundle.permissionPrompts.faceId }],
];

/** Expo's template and modules declare these. The system's pickers need none of them. */
export const privacyBlockedPermissions = [
  'READ_MEDIA_IMAGES',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/** What an account, a share link or a report stores on the server. See docs/privacy.md. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'OtherUserContent',
  'PhotosorVideos',
  'PurchaseHistory',
  'CustomerSupport',
  'ProductInteraction',
  'OtherDiagnosticData',
];

/** The required-reason APIs that React Native, SQLite and the Expo modules call. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  SystemBootTime: '35F9.1',
};

export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
