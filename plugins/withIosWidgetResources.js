const { copyFileSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const STRING_CATALOG_NAME = 'Localizable.xcstrings';
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

// The xcode package does not know these extensions, and the type selects Xcode's build rule.
const XCODE_FILE_TYPES = {
  '.ttf': 'file',
  '.xcprivacy': 'text.xml',
  '.xcstrings': 'text.json.xcstrings',
};

/**
 * Adds fonts, translated strings and the privacy manifest to the extension that expo-widgets
 * generates. An extension is a bundle of its own and inherits none of these from the app.
 */
module.exports = function withIosWidgetResources(config, { fontPaths, stringsByLanguage }) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const getTargetPath = (fileName) => path.join(platformProjectRoot, TARGET_NAME, fileName);
    const fontNames = fontPaths.map((fontPath) => path.basename(fontPath));

    for (const fontPath of fontPaths) {
      copyFileSync(path.join(projectRoot, fontPath), getTargetPath(path.basename(fontPath)));
    }
    registerFonts(getTargetPath('Info.plist'), fontNames);
    writeFileSync(getTargetPath(STRING_CATALOG_NAME), buildStringCatalog(stringsByLanguage));
    writeFileSync(getTargetPath(PRIVACY_MANIFEST_NAME), plist.build(config.ios.privacyManifests));
    addResources(modConfig.modResults, [...fontNames, STRING_CATALOG_NAME, PRIVACY_MANIFEST_NAME]);
    return modConfig;
  });
};

function registerFonts(infoPlistPath, fontNames) {
  const infoPlist = plist.parse(readFileSync(infoPlistPath, 'utf8'));
  writeFileSync(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: fontNames }));
}

/** The keys are the English texts, which SwiftUI finds as literals in the generated widget. */
function buildStringCatalog(stringsByLanguage) {
  const strings = {};
  for (const [name, englishText] of Object.entries(stringsByLanguage.en)) {
    const localizations = {};
    for (const [language, translations] of Object.entries(stringsByLanguage)) {
      localizations[language] = { stringUnit: { state: 'translated', value: translations[name] } };
    }
    strings[englishText] = { localizations };
  }
  return JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2);
}

function addResources(project, fileNames) {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  // A prebuild over an existing project finds the phase from the previous run.
  if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return;

  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  const groupUuid = project.findPBXGroupKey({ name: TARGET_NAME });
  for (const fileName of fileNames) {
    const lastKnownFileType = XCODE_FILE_TYPES[path.extname(fileName)];
    const file = project.addFile(fileName, groupUuid, { lastKnownFileType });
    const buildFile = { ...file, uuid: project.generateUuid(), target: targetUuid };
    project.addToPbxBuildFileSection(buildFile);
    project.addToPbxResourcesBuildPhase(buildFile);
  }
}
