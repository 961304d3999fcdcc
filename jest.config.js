const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'react-error-boundary',
  'temporal-',
  'jose',
  'make-plural',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createNodeProject(displayName, testMatch, options) {
  return {
    displayName,
    testMatch,
    transformIgnorePatterns,
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    ...options,
  };
}

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/phone*.test.ts'],
    transformIgnorePatterns,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/tests/support/setupPhone.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupScreenTests.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['<rootDir>/**/*.test.ts'], {
      testPathIgnorePatterns: [
        '/node_modules/',
        '/phone[^/]*$',
        '\\.(emulator|prebuild)\\.',
        '<rootDir>/e2e/',
      ],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('emulator', ['<rootDir>/**/*.emulator.test.ts']),
    createNodeProject('prebuild', ['<rootDir>/**/*.prebuild.test.ts']),
    createNodeProject('browser', ['<rootDir>/e2e/**/*.test.ts'], {
      // `page.evaluate` callbacks run in the page, where Babel's helpers do not exist.
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    }),
  ],
};
