import type { ExpoConfig } from 'expo/config';

export const widgetPlugins: NonNullable<ExpoConfig['plugins']> = [
  '@bacons/apple-targets',
  './plugins/withWidgetFonts',
  './plugins/withWidgetStrings',
  './plugins/withAndroidWidgets',
];

/** The Swift sources name the same app group. */
export const widgetEntitlements = {
  'com.apple.security.application-groups': ['group.com.yonday.app'],
};

export const widgetInfoPlist = { NSSupportsLiveActivities: true };
