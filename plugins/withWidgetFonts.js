const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** The fonts of src/theme/fontAssets.ts, which targets/widget/Info.plist lists. */
const FONT_PATHS = [
  'dm-mono/400Regular/DMMono_400Regular.ttf',
  'fraunces/400Regular/Fraunces_400Regular.ttf',
  'noto-sans/300Light/NotoSans_300Light.ttf',
  'noto-sans/400Regular/NotoSans_400Regular.ttf',
  'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  'nunito/700Bold/Nunito_700Bold.ttf',
];

/** An extension cannot use the app's fonts. Xcode bundles every file in the target's directory. */
module.exports = function withWidgetFonts(config) {
  return withDangerousMod(config, [
    'ios',
    async (mod) => {
      const outputDirectory = path.join(__dirname, '../targets/widget/generated');
      await mkdir(outputDirectory, { recursive: true });
      for (const fontPath of FONT_PATHS) {
        await copyFile(
          require.resolve(`@expo-google-fonts/${fontPath}`),
          path.join(outputDirectory, path.basename(fontPath)),
        );
      }
      return mod;
    },
  ]);
};
