const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_DIRECTORIES = ['./src/screens', './src/navigation', './src/components', './src/hooks'];
const SHIPPED_FILES = ['./src', './functions/src', './modules', './plugins', './index.tsx'];
const PLATFORM_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const JEST_GLOBALS = ['jest', 'describe', 'test', 'expect', 'beforeEach', 'afterEach'];

// screens → components and hooks → stores → services → domain
const IMPORT_ZONES = [
  { target: './src/domain', from: './src', except: ['./domain'] },
  {
    target: ['./src/theme', './src/i18n'],
    from: [...UI_DIRECTORIES, './src/stores', './src/services'],
  },
  { target: './src/services', from: [...UI_DIRECTORIES, './src/stores'] },
  { target: './src/stores', from: UI_DIRECTORIES },
  { target: './src/hooks', from: ['./src/screens', './src/components'] },
  { target: './src/components', from: './src/screens' },
  { target: './functions/src', from: './src', except: ['./domain', './theme', './i18n'] },
  { target: './src', from: './functions' },
  { target: SHIPPED_FILES, from: ['./dev', './tests', './e2e', './bench'] },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/lib',
      '**/.expo',
      'ios',
      'android',
      'dev/public',
      'dev/ios',
      'dev/android',
    ],
  },
  expoConfig,
  {
    rules: {
      // tsc checks these, much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: './**', group: 'sibling', position: 'after' }],
          distinctGroup: false,
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/{domain,theme,i18n,stores}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...PLATFORM_PACKAGES, '!@expo-google-fonts', 'firebase*', '**/phone*'],
              message: 'This layer also runs in Node. Use a service interface.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use start and end, so that the layout mirrors in right-to-left languages.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Text that users see belongs in src/i18n/locales.',
        },
      ],
    },
  },
  {
    // A `require` inside a function defers a module's evaluation until it is first needed.
    files: [
      'src/navigation/**',
      'src/i18n/bundles.ts',
      'dev/index.tsx',
      'e2e/support/Scene.ts',
      'bench/runOne.ts',
      ...TEST_FILES,
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: Object.fromEntries(['__dirname', ...JEST_GLOBALS].map((name) => [name, 'readonly'])),
    },
  },
]);
