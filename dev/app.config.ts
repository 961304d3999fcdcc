import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/appConfig';

// Development builds are made from the repository root. This config only serves JavaScript to them,
// and to the browser preview.
const { name, slug, scheme, version } = createAppConfig();

export default {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
} satisfies ExpoConfig;
