/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'YondayWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  // Per-widget configuration through App Intents, and buttons, need iOS 17.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
