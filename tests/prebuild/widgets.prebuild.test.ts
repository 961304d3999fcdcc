import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import english from '../../src/i18n/locales/en.json';
import { FONT_FAMILIES } from '../../src/theme/typography';

const ROOT = resolve(__dirname, '../..');
const OUTPUT = process.env.PREBUILD_DIRECTORY ?? ROOT;
const TARGET = join(OUTPUT, 'targets/widget');
const APP_GROUP = 'group.com.yonday.app';

const readText = (...segments) => readFileSync(join(...segments), 'utf8');
const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, ...groups]) => groups.join('/'));
const listFiles = (directory, extension) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => join(directory, name));
const readAll = (directory, extension) =>
  listFiles(directory, extension)
    .map((path) => readText(path))
    .join('\n');

test.each(['apple', 'android'])('%s autolinking finds both modules', (platform) => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const json = execFileSync('npx', command, { cwd: ROOT, encoding: 'utf8' });
  expect(json).toContain('YondayWidgetsModule');
  expect(json).toContain('YondayLiveActivitiesModule');
});

describe('iOS', () => {
  test('embeds the widget extension target', () => {
    const project = readText(OUTPUT, 'ios/Yonday.xcodeproj/project.pbxproj');
    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.yonday\.app\.widgets/);
    expect(project).toContain('YondayWidgets.appex in Embed Foundation Extensions');
  });

  test.each([
    'ios/Yonday/Yonday.entitlements',
    'ios/.targets/YondayWidgets/generated.entitlements',
    'targets/widget/WidgetStorage.swift',
    'modules/widgets/ios/YondayWidgetsModule.swift',
  ])('%s names the app group', (path) => {
    expect(readText(OUTPUT, path)).toContain(APP_GROUP);
  });

  test('declares Live Activity support', () => {
    expect(readText(OUTPUT, 'ios/Yonday/Info.plist')).toMatch(
      /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
    );
  });

  test.each(['CountdownActivityAttributes.swift', 'LiveActivityContent.swift'])(
    'the app and the extension compile the same %s',
    (name) => {
      expect(readText(TARGET, name)).toBe(readText(ROOT, 'modules/live-activities/ios', name));
    },
  );

  test.each(Object.values(FONT_FAMILIES))('the extension bundles the font %s', (family) => {
    expect(readText(TARGET, 'Info.plist')).toContain(`${family}.ttf`);
    expect(existsSync(join(TARGET, 'generated', `${family}.ttf`))).toBe(true);
  });

  test('the string catalog has every literal that the system localises', () => {
    const { strings } = JSON.parse(readText(TARGET, 'generated/Localizable.xcstrings'));
    const literals = listMatches(
      readAll(TARGET, '.swift'),
      /(?:localized: |Parameter\(title: |(?:Resource|Representation) = |DisplayName\(|description\()"(.+?)"/g,
    );
    expect(literals).toContain('Countdown');
    expect(Object.keys(strings)).toEqual(expect.arrayContaining(literals));
  });
});

describe('Android', () => {
  const getSourceDirectory = (module) => join(ROOT, 'modules', module, 'android/src/main');
  const readManifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      join(OUTPUT, 'android/app/src/main/AndroidManifest.xml'),
    );
  const getName = (element) => element.$['android:name'];

  async function listComponents(kind) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    return application[kind].filter((component) =>
      /^com\.yonday\.(widgets|liveactivities)\./.test(getName(component)),
    );
  }

  /** As "layout/widget_small" or "id/widget_title". */
  function listDefinedResources(module) {
    const directory = join(getSourceDirectory(module), 'res');
    const xml = readAll(directory, '.xml');
    return [
      ...listFiles(directory, '.xml').map(
        (path) => `${basename(dirname(path))}/${basename(path, '.xml')}`,
      ),
      ...listMatches(xml, /@\+(id)\/(\w+)/g),
      ...listMatches(xml, /<(string|style) name="([\w.]+)"/g),
    ];
  }

  test('declares exactly the receivers and activities that the Kotlin defines', async () => {
    const kotlin = ['widgets', 'live-activities'].map((module) =>
      readAll(getSourceDirectory(module), '.kt'),
    );
    const classNames = listMatches(
      kotlin.join('\n'),
      /^class (\w+) : (?:CountdownWidgetProvider|BroadcastReceiver|Activity)\(/gm,
    );
    const components = [
      ...(await listComponents('receiver')),
      ...(await listComponents('activity')),
    ];
    expect(classNames).toHaveLength(8);
    expect(components.map((component) => getName(component).split('.').at(-1)).sort()).toEqual(
      classNames.sort(),
    );
  });

  test.each(['BOOT_COMPLETED', 'TIME_SET', 'TIMEZONE_CHANGED'])(
    'updates widgets and live activities on %s',
    async (action) => {
      const receivers = (await listComponents('receiver')).filter((receiver) =>
        receiver['intent-filter'][0].action
          .map(getName)
          .includes(`android.intent.action.${action}`),
      );
      expect(receivers.map(getName)).toEqual([
        'com.yonday.widgets.WidgetUpdateReceiver',
        'com.yonday.liveactivities.LiveActivityReceiver',
      ]);
    },
  );

  test.each([
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'POST_NOTIFICATIONS',
    'POST_PROMOTED_NOTIFICATIONS',
  ])('requests %s', async (permission) => {
    expect(AndroidConfig.Permissions.getPermissions(await readManifest())).toContain(
      `android.permission.${permission}`,
    );
  });

  test.each(['widgets', 'live-activities'])('%s has every resource that it names', (module) => {
    const directory = getSourceDirectory(module);
    const namedResources = [
      ...listMatches(readAll(directory, '.kt'), /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
      ...listMatches(readAll(directory, '.xml'), /[">]@(\w+)\/([\w.]+)/g),
    ];
    expect(namedResources).not.toEqual([]);
    expect(listDefinedResources(module)).toEqual(expect.arrayContaining(namedResources));
  });

  test('has every widget resource that the manifest names', () => {
    const manifest = readText(OUTPUT, 'android/app/src/main/AndroidManifest.xml');
    const namedResources = new Set(listMatches(manifest, /@(\w+)\/(widget_\w+)/g));
    expect(namedResources.size).toBe(6);
    expect(listDefinedResources('widgets')).toEqual(expect.arrayContaining([...namedResources]));
  });

  test('the default strings are those of the English bundle', () => {
    const xml = readText(getSourceDirectory('widgets'), 'res/values/strings.xml');
    expect(Object.values(english.systemWidgets)).toEqual(
      expect.arrayContaining(listMatches(xml, />(.+)<\/string>/g)),
    );
  });

  test('has the strings of every language', () => {
    const files = listFiles(join(OUTPUT, 'android/app/src/main/res'), 'widget_strings.xml');
    expect(files).toHaveLength(readdirSync(join(ROOT, 'src/i18n/locales')).length);
    for (const path of files) expect(readText(path)).toContain('widget_description');
  });
});
