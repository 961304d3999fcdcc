import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getSoundFileName, SOUND_IDS } from '../../src/domain/reminders/sounds';

const getPath = (path) => join(process.env.PREBUILD_DIRECTORY ?? '.', path);
const readText = (path) => readFileSync(getPath(path), 'utf8');

test.each(SOUND_IDS.map(getSoundFileName))('both projects contain the sound %s', (fileName) => {
  expect(existsSync(getPath(`android/app/src/main/res/raw/${fileName}`))).toBe(true);
  expect(readText('ios/Yonday.xcodeproj/project.pbxproj')).toContain(`${fileName} in Resources`);
});

test.each(['SCHEDULE_EXACT_ALARM', 'READ_CALENDAR'])('Android declares %s', (permission) => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
    `<uses-permission android:name="android.permission.${permission}"/>`,
  );
});

test.each(['NSCalendarsFullAccessUsageDescription', 'BGTaskSchedulerPermittedIdentifiers'])(
  'Info.plist has %s',
  (key) => {
    expect(readText('ios/Yonday/Info.plist')).toContain(`<key>${key}</key>`);
  },
);

test('sound previews add no microphone permission on iOS', () => {
  expect(readText('ios/Yonday/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
});
