const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WIDGET_PROVIDERS = {
  SmallWidgetProvider: 'widget_small_info',
  MediumWidgetProvider: 'widget_medium_info',
  LargeWidgetProvider: 'widget_large_info',
  LockInlineWidgetProvider: 'widget_lock_inline_info',
  LockRectWidgetProvider: 'widget_lock_rect_info',
};

/** Each of these clears alarms, or moves a Chronometer's base or a local midnight. */
const SYSTEM_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

const PERMISSIONS = [
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.POST_PROMOTED_NOTIFICATIONS',
];

function createComponent(className, actions, attributes) {
  return {
    $: { 'android:name': className, 'android:exported': 'false', ...attributes },
    'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
  };
}

const RECEIVERS = [
  ...Object.entries(WIDGET_PROVIDERS).map(([className, resource]) => ({
    ...createComponent(
      `com.yonday.widgets.${className}`,
      ['android.appwidget.action.APPWIDGET_UPDATE'],
      { 'android:label': '@string/widget_name' },
    ),
    'meta-data': [
      {
        $: { 'android:name': 'android.appwidget.provider', 'android:resource': `@xml/${resource}` },
      },
    ],
  })),
  createComponent('com.yonday.widgets.WidgetUpdateReceiver', SYSTEM_ACTIONS),
  createComponent('com.yonday.liveactivities.LiveActivityReceiver', SYSTEM_ACTIONS),
];

const CONFIGURATION_ACTIVITY = createComponent(
  'com.yonday.widgets.WidgetConfigurationActivity',
  ['android.appwidget.action.APPWIDGET_CONFIGURE'],
  {
    'android:exported': 'true',
    'android:excludeFromRecents': 'true',
    'android:taskAffinity': '',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
);

/** Replaces by name, so that a second prebuild adds no duplicate. */
function mergeComponents(existing = [], added) {
  const names = added.map(({ $ }) => $['android:name']);
  return [...existing.filter(({ $ }) => !names.includes($['android:name'])), ...added];
}

/** Declares the components of modules/widgets and modules/live-activities. */
module.exports = function withAndroidWidgets(config) {
  return withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.receiver = mergeComponents(application.receiver, RECEIVERS);
      application.activity = mergeComponents(application.activity, [CONFIGURATION_ACTIVITY]);
      return mod;
    },
  );
};
