const assert = require('node:assert/strict');
const { existsSync } = require('node:fs');
const { test } = require('node:test');
const { AndroidConfig } = require('expo/config-plugins');

const { packages } = require('../../package-lock.json');
const { LANGUAGES } = require('../../src/i18n/languages');
const { fontFamilies } = require('../../src/theme/tokens');
const { WIDGET_NAMES } = require('../../src/widgets/widgetNames');
const {
  getAutolinkedModuleNames,
  getProjectPath,
  readProjectFile,
} = require('./generatedProjects');

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MAIN_DIRECTORY = 'android/app/src/main';
const APP_MANIFEST_PATH = getProjectPath(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

// docs/release.md gives the reason for each.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

function readResource(relativePath) {
  return readProjectFile(`${MAIN_DIRECTORY}/res/${relativePath}`);
}

function assertFileExists(relativePath) {
  const filePath = getProjectPath(`${MAIN_DIRECTORY}/${relativePath}`);
  assert.ok(existsSync(filePath), `${relativePath} does not exist`);
}

async function readApplication() {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(APP_MANIFEST_PATH));
}

/** Merges the app's manifest with those of the npm packages. Maven libraries are not included. */
async function readMergedPermissions() {
  const libraryManifestPaths = Object.keys(packages)
    .map((directory) => getProjectPath(`${directory}/android/src/main/AndroidManifest.xml`))
    .filter(existsSync);
  const manifests = await Promise.all(
    [APP_MANIFEST_PATH, ...libraryManifestPaths].map(readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

function defineAndroidChecks() {
  test('sets the application id', () => {
    assert.match(readProjectFile('android/app/build.gradle'), /applicationId 'app\.roadstow'/);
  });

  test('opens roadstow:// links', async () => {
    const manifest = await readAndroidManifestAsync(APP_MANIFEST_PATH);
    assert.ok(AndroidConfig.Scheme.hasScheme('roadstow', manifest));
  });

  test('requests only the expected permissions', async () => {
    assert.deepEqual(await readMergedPermissions(), EXPECTED_PERMISSIONS);
  });

  test('disables cloud backup', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
  });

  test('has no rules that restrict device-to-device transfer', async () => {
    assert.equal((await readApplication()).$['android:dataExtractionRules'], undefined);
  });

  test('raises the AsyncStorage size limit', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('has a monochrome launcher icon', () => {
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  });

  test('has a notification icon', () => {
    assertFileExists('res/drawable-xxxhdpi/notification_icon.png');
  });

  test('has a dark splash screen', () => {
    assert.match(readResource('values-night/colors.xml'), /"splashscreen_background"/);
  });

  test('themes the date picker', () => {
    assert.match(readResource('values/styles.xml'), /"android:datePickerDialogTheme"/);
  });

  test('registers a receiver for each widget', async () => {
    const { receiver } = await readApplication();
    assert.deepEqual(
      receiver.map(({ $ }) => $['android:name']),
      Object.values(WIDGET_NAMES).map((widgetName) => `.widget.${widgetName}`),
    );
  });

  for (const widgetName of Object.values(WIDGET_NAMES)) {
    test(`updates ${widgetName} every 30 minutes`, () => {
      const provider = readResource(`xml/widgetprovider_${widgetName.toLowerCase()}.xml`);
      assert.match(provider, /android:updatePeriodMillis="1800000"/);
    });

    test(`has a preview image for ${widgetName}`, () => {
      assertFileExists(`res/drawable/${widgetName.toLowerCase()}_preview.png`);
    });
  }

  test('bundles the widget fonts', () => {
    Object.values(fontFamilies).forEach((family) => assertFileExists(`assets/fonts/${family}.ttf`));
  });

  test('has a widget description for each language and a default', () => {
    const languageDirectories = Object.keys(LANGUAGES).map((language) => `values-b+${language}`);
    for (const directory of ['values', ...languageDirectories]) {
      assert.match(readResource(`${directory}/strings.xml`), /name="overview_widget_description"/);
    }
  });

  test('autolinks store-billing', () => {
    assert.ok(getAutolinkedModuleNames('android').includes('store-billing'));
  });
}

module.exports = { defineAndroidChecks };
