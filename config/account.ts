export const RELEASE_VARIABLE_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_APPLE_SERVICE_ID',
  'EXPO_PUBLIC_GOOGLE_CLIENT_ID',
  'EXPO_PUBLIC_PUBLISHER_NAME',
  'EXPO_PUBLIC_PUBLISHER_ADDRESS',
  'EXPO_PUBLIC_PUBLISHER_EMAIL',
];

/** Throws with the names of the variables that a release build needs and `env` lacks. */
export function assertReleaseEnvironment(env: Record<string, string | undefined>): void {
  const missingNames = RELEASE_VARIABLE_NAMES.filter((name) => !env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See docs/deployment.md.`,
    );
  }
}
