const { mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withDangerousMod, XML } = require('expo/config-plugins');

// The system's widget gallery and pickers show these strings before any snapshot exists, so they
// are compiled in from the `systemWidgets` namespace of each language bundle.

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');
const ANDROID_RESOURCE_NAMES = {
  widget_name: 'name',
  widget_description: 'description',
  widget_choose_event: 'chooseEvent',
  widget_new_widget: 'newWidget',
  widget_open_app: 'openApp',
  widget_sample_title: 'sampleTitle',
  widget_sample_label: 'sampleLabel',
};
/** Android resolves these languages by their former ISO 639 codes. */
const ANDROID_LANGUAGE_CODES = { he: 'iw', id: 'in' };

function readStringsByLanguage() {
  return Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY).map((fileName) => [
      path.basename(fileName, '.json'),
      require(path.join(LOCALES_DIRECTORY, fileName)).systemWidgets ?? {},
    ]),
  );
}

/** The Swift sources use the English text as the key. */
function writeStringCatalog(mod) {
  const stringsByLanguage = readStringsByLanguage();
  const strings = {};
  for (const [key, englishText] of Object.entries(stringsByLanguage.en)) {
    const localizations = Object.entries(stringsByLanguage).map(([language, translations]) => [
      language,
      { stringUnit: { state: 'translated', value: translations[key] ?? englishText } },
    ]);
    strings[englishText] = { localizations: Object.fromEntries(localizations) };
  }
  const outputDirectory = path.join(__dirname, '../targets/widget/generated');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'Localizable.xcstrings'),
    JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2),
  );
  return mod;
}

async function writeStringResources(mod) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    mod.modRequest.projectRoot,
  );
  for (const [language, translations] of Object.entries(readStringsByLanguage())) {
    const string = Object.entries(ANDROID_RESOURCE_NAMES)
      .filter(([, key]) => key in translations)
      .map(([name, key]) => ({ $: { name }, _: translations[key] }));
    const qualifier = (ANDROID_LANGUAGE_CODES[language] ?? language).replaceAll('-', '+');
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `values-b+${qualifier}`, 'widget_strings.xml'),
      xml: { resources: { string } },
    });
  }
  return mod;
}

module.exports = function withWidgetStrings(config) {
  const withCatalog = withDangerousMod(config, ['ios', writeStringCatalog]);
  return withDangerousMod(withCatalog, ['android', writeStringResources]);
};
