import type { ExpoConfig } from 'expo/config';

type LinkConfig = Required<Pick<ExpoConfig, 'ios' | 'android'>>;

/** Universal Links and App Links for `baseUrl`. Without it, links open the app by its scheme. */
export function getLinkConfig(baseUrl = process.env.EXPO_PUBLIC_SHARE_BASE_URL): LinkConfig {
  if (!baseUrl) return { ios: {}, android: {} };

  const { protocol, host, pathname } = new URL(baseUrl);
  if (protocol !== 'https:' || pathname !== '/') {
    throw new Error(`EXPO_PUBLIC_SHARE_BASE_URL must be an https origin, but is ${baseUrl}`);
  }
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
        },
      ],
    },
  };
}
