// Adds the translated reasons of iOS's permission prompts to app.json.
const { readdirSync } = require('node:fs');
const path = require('node:path');

const englishTexts = require('./src/i18n/locales/en.json');

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

function buildUsageDescriptions({ systemPrompts }) {
  return {
    NSCameraUsageDescription: systemPrompts.camera,
    NSPhotoLibraryUsageDescription: systemPrompts.photos,
    NSMicrophoneUsageDescription: systemPrompts.microphone,
    NSLocationWhenInUseUsageDescription: systemPrompts.location,
  };
}

function buildLocales() {
  const fileNames = readdirSync(LOCALES_DIRECTORY).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      { ios: buildUsageDescriptions(require(path.join(LOCALES_DIRECTORY, fileName))) },
    ]),
  );
}

module.exports = ({ config }) => ({
  ...config,
  locales: buildLocales(),
  ios: {
    ...config.ios,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Without it, iOS asks for the precise location.
      NSLocationDefaultAccuracyReduced: true,
      ...buildUsageDescriptions(englishTexts),
    },
  },
});
