import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import german from '../../src/i18n/locales/de.json';

const directory = process.env.PREBUILD_DIRECTORY ?? '.';
const readText = (path) => readFileSync(join(directory, path), 'utf8');

function listBundledSources(platform) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(join(directory, bundleDirectory)).find((name) =>
    name.endsWith('.map'),
  );
  return JSON.parse(readText(`${bundleDirectory}/${mapName}`)).sources;
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('holds the app', () => {
    expect(listBundledSources(platform)).toContain('/src/App.tsx');
  });

  test('holds nothing from dev/ or the tests', () => {
    const sources = listBundledSources(platform);

    expect(sources.filter((path) => /^\/(dev|tests|e2e|bench)\//.test(path))).toEqual([]);
  });
});

test('SQLCipher is enabled on iOS', () => {
  expect(JSON.parse(readText('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe(
    'true',
  );
});

test('SQLCipher is enabled on Android', () => {
  expect(readText('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
});

test('Android does not back up the database, which is unreadable without its key', () => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

test('the iOS privacy manifest declares the synced content', () => {
  expect(readText('ios/Yonday/PrivacyInfo.xcprivacy')).toContain(
    'NSPrivacyCollectedDataTypeOtherUserContent',
  );
});

test('the iOS permission prompts are translated', () => {
  expect(readText('ios/Yonday/Supporting/de.lproj/InfoPlist.strings')).toContain(
    german.permissionPrompts.calendar,
  );
});

test('the Android app declares only the permissions in use', () => {
  const declarations = readText('android/app/src/main/AndroidManifest.xml').match(
    /<uses-permission[^>]*>/g,
  );
  const names = declarations
    .filter((declaration) => !declaration.includes('tools:node="remove"'))
    .map((declaration) => /permission\.(\w+)/.exec(declaration)[1]);

  expect(names.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'POST_PROMOTED_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});
