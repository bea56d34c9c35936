const assert = require('node:assert/strict');
const { test } = require('node:test');
const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const { LANGUAGES } = require('../../src/i18n/languages');
const { fontFamilies } = require('../../src/theme/tokens');
const { WIDGET_NAMES } = require('../../src/widgets/widgetNames');
const {
  getAutolinkedModuleNames,
  getProjectPath,
  readProjectFile,
} = require('./generatedProjects');

const APP_TARGET = 'Roadstow';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const WIDGET_SOURCE_PATH = `ios/${WIDGET_TARGET}/${WIDGET_NAMES.overview}.swift`;
const BUNDLE_IDS = { [APP_TARGET]: 'app.roadstow', [WIDGET_TARGET]: 'app.roadstow.widgets' };

const languages = Object.keys(LANGUAGES).sort();
const fontNames = Object.values(fontFamilies).map((family) => `${family}.ttf`);

function readPlist(relativePath) {
  return { ...plist.parse(readProjectFile(relativePath)) };
}

function readInfoPlist(targetName) {
  return readPlist(`ios/${targetName}/Info.plist`);
}

function readResourcePaths(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(getProjectPath('.'));
  const { PBXBuildFile, PBXFileReference, PBXResourcesBuildPhase } = project.hash.project.objects;
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return target.buildPhases
    .flatMap(({ value }) => PBXResourcesBuildPhase[value]?.files ?? [])
    .map(({ value }) => PBXFileReference[PBXBuildFile[value].fileRef].path)
    .map(IOSConfig.XcodeUtils.unquote);
}

function defineTargetChecks(targetName) {
  test(`sets the bundle id of ${targetName}`, () => {
    const { getBundleIdentifierFromPbxproj } = IOSConfig.BundleIdentifier;
    const bundleId = getBundleIdentifierFromPbxproj(getProjectPath('.'), { targetName });
    assert.equal(bundleId, BUNDLE_IDS[targetName]);
  });

  test(`entitles ${targetName} to the app group only`, () => {
    assert.deepEqual(readPlist(`ios/${targetName}/${targetName}.entitlements`), {
      'com.apple.security.application-groups': ['group.app.roadstow'],
    });
  });

  test(`declares that ${targetName} collects no data`, () => {
    const privacyManifest = readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`);
    assert.equal(privacyManifest.NSPrivacyTracking, false);
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });
}

function defineIosChecks() {
  defineTargetChecks(APP_TARGET);
  defineTargetChecks(WIDGET_TARGET);

  test('opens roadstow:// links', () => {
    const urlTypes = readInfoPlist(APP_TARGET).CFBundleURLTypes;
    assert.ok(urlTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('roadstow')));
  });

  test('requests only the expected permissions', () => {
    const keys = Object.keys(readInfoPlist(APP_TARGET));
    assert.deepEqual(keys.filter((key) => key.endsWith('UsageDescription')).sort(), [
      'NSCameraUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('declares no background modes or Live Activities', () => {
    const infoPlist = readInfoPlist(APP_TARGET);
    assert.equal(infoPlist.UIBackgroundModes, undefined);
    assert.equal(infoPlist.NSSupportsLiveActivities, undefined);
  });

  test("lists the app's languages", () => {
    assert.deepEqual(readInfoPlist(APP_TARGET).CFBundleLocalizations.sort(), languages);
  });

  test('has permission texts for each language', () => {
    for (const language of languages) {
      const strings = readProjectFile(
        `ios/${APP_TARGET}/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      assert.match(strings, /^NSCameraUsageDescription = "[^"]*Roadstow[^"]*";$/m);
      assert.match(strings, /^NSPhotoLibraryUsageDescription = "[^"]*Roadstow[^"]*";$/m);
    }
  });

  test('offers the widget in the small and medium sizes', () => {
    const source = readProjectFile(WIDGET_SOURCE_PATH);
    assert.match(source, /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
  });

  test('bundles the resources of the widget extension', () => {
    const expectedPaths = [...fontNames, 'Localizable.xcstrings', 'PrivacyInfo.xcprivacy'];
    assert.deepEqual(readResourcePaths(WIDGET_TARGET), expectedPaths);
  });

  test('registers the widget fonts', () => {
    assert.deepEqual(readInfoPlist(WIDGET_TARGET).UIAppFonts, fontNames);
  });

  test('has a widget description for each language', () => {
    const [, description] = readProjectFile(WIDGET_SOURCE_PATH).match(/\.description\("(.+)"\)/);
    const { strings } = JSON.parse(readProjectFile(`ios/${WIDGET_TARGET}/Localizable.xcstrings`));
    assert.deepEqual(Object.keys(strings[description].localizations).sort(), languages);
  });

  for (const moduleName of ['backup-exclusion', 'store-billing']) {
    test(`autolinks ${moduleName}`, () => {
      assert.ok(getAutolinkedModuleNames('apple').includes(moduleName));
    });
  }
}

module.exports = { defineIosChecks };
