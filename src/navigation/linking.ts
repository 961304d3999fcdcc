import type { LinkingOptions } from '@react-navigation/native';

import type { RootParams } from './routes';

const shareBaseUrl = process.env.EXPO_PUBLIC_SHARE_BASE_URL;

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['yonday://', ...(shareBaseUrl ? [shareBaseUrl] : [])],
  config: {
    // A link that starts the app has Home beneath it.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Widgets: 'widgets' } },
      EventDetail: 'event/:eventId',
      SharedEvent: 's/:slug',
      Paywall: 'paywall',
    },
  },
};
