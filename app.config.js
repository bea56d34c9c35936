// Extends app.json with the settings that derive from the theme tokens and the locale files.
const { readdirSync } = require('node:fs');
const path = require('node:path');

const { darkColors, fontFamilies, lightColors } = require('./src/theme/tokens');
const { WIDGET_NAMES } = require('./src/widgets/widgetNames');

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const getLocalePath = (language) => path.join(LOCALES_DIRECTORY, `${language}.json`);

// The shortest period that Android allows. It bounds how late a deadline changes state.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const languages = readdirSync(LOCALES_DIRECTORY)
  .filter((entryName) => !entryName.startsWith('.'))
  .map((entryName) => path.parse(entryName).name);
const defaultTranslations = require(getLocalePath('en'));

const fontPaths = Object.values(fontFamilies).map((family) => {
  const weightDirectory = family.replace('Manrope_', '');
  return `./node_modules/@expo-google-fonts/manrope/${weightDirectory}/${family}.ttf`;
});

/** Returns `{ [language]: select(translations) }` for every locale file. */
function mapTranslations(select) {
  return Object.fromEntries(
    languages.map((language) => [language, select(require(getLocalePath(language)))]),
  );
}

function getNativeStrings({ permissions, widget }) {
  return {
    ios: {
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
    },
    android: {
      items_widget_name: widget.picker.itemsName,
      items_widget_description: widget.picker.itemsDescription,
      overview_widget_name: widget.picker.overviewName,
      overview_widget_description: widget.picker.overviewDescription,
    },
  };
}

function getThemedColor(colorName) {
  return { light: lightColors[colorName], dark: darkColors[colorName] };
}

const splashOptions = {
  image: './assets/splash-icon.png',
  imageWidth: 160,
  backgroundColor: lightColors.background,
  dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.background },
};

const imagePickerOptions = {
  cameraPermission: defaultTranslations.permissions.camera,
  photosPermission: defaultTranslations.permissions.photos,
  microphonePermission: false,
};

// The plugin's dialog theme has a light parent, so the dark appearance needs every colour set.
const datePickerTheme = {
  colorAccent: getThemedColor('primary'),
  colorControlActivated: getThemedColor('primary'),
  textColorPrimary: getThemedColor('text'),
  textColorPrimaryInverse: getThemedColor('onPrimary'),
  textColorSecondary: getThemedColor('textMuted'),
  textColorSecondaryInverse: getThemedColor('onPrimary'),
  windowBackground: getThemedColor('surface'),
};

function describeAndroidWidget(widgetKey, { minWidth, targetCellWidth }) {
  return {
    name: WIDGET_NAMES[widgetKey],
    label: `@string/${widgetKey}_widget_name`,
    description: `@string/${widgetKey}_widget_description`,
    previewImage: `./assets/${widgetKey}-widget-preview.png`,
    minWidth,
    minHeight: '110dp',
    targetCellWidth,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
  };
}

const androidWidgetOptions = {
  fonts: fontPaths,
  widgets: [
    describeAndroidWidget('items', { minWidth: '110dp', targetCellWidth: 2 }),
    describeAndroidWidget('overview', { minWidth: '250dp', targetCellWidth: 4 }),
  ],
};

function getIosWidgetOptions({ bundleIdentifier }) {
  return {
    bundleIdentifier: `${bundleIdentifier}.widgets`,
    groupIdentifier: `group.${bundleIdentifier}`,
    widgets: [
      {
        name: WIDGET_NAMES.overview,
        displayName: defaultTranslations.widget.picker.overviewName,
        description: defaultTranslations.widget.picker.overviewDescription,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
      },
    ],
  };
}

const iosWidgetResources = {
  fontPaths,
  stringsByLanguage: mapTranslations(({ widget }) => widget.picker),
};

module.exports = ({ config }) => ({
  ...config,
  primaryColor: lightColors.primary,
  locales: mapTranslations(getNativeStrings),
  android: {
    ...config.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColors.primary,
    },
  },
  plugins: [
    // Mods run in reverse order of this list, so these two see the libraries' changes.
    './plugins/withoutPushCapabilities',
    ['./plugins/withIosWidgetResources', iosWidgetResources],

    './plugins/withoutUnusedAndroidPermissions',
    ['./plugins/withAndroidDefaultStrings', getNativeStrings(defaultTranslations).android],
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 200 }],
    ['@react-native-community/datetimepicker', { android: { datePicker: datePickerTheme } }],
    ['expo-image-picker', imagePickerOptions],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.primary }],
    ['expo-splash-screen', splashOptions],
    ['expo-widgets', getIosWidgetOptions(config.ios)],
    ['react-native-android-widget', androidWidgetOptions],
  ],
});
