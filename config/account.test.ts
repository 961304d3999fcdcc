import { assertReleaseEnvironment, RELEASE_VARIABLE_NAMES } from './account';

const completeEnv = Object.fromEntries(RELEASE_VARIABLE_NAMES.map((name) => [name, 'value']));

test('accepts a complete environment', () => {
  expect(() => assertReleaseEnvironment(completeEnv)).not.toThrow();
});

test('names each variable that is unset or blank', () => {
  const env = {
    ...completeEnv,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: ' ',
  };

  expect(() => assertReleaseEnvironment(env)).toThrow(
    'variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_GOOGLE_CLIENT_ID.',
  );
});
