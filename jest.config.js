const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'fast-check',
];

// Tests in these directories load React Native, so they run once for each platform.
const PLATFORM_DIRECTORIES = ['acceptance', 'components', 'screens', 'services', 'widgets'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    // Metro resolves this entry to the source; the prebuilt copy that Jest would take has no worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    testMatch: PLATFORM_DIRECTORIES.map((name) => `<rootDir>/tests/${name}/**/*.test.js`),
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/nativeMocks.js'],
    setupFilesAfterEnv: ['./tests/support/failOnConsoleOutput.js'],
  };
}

const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  testPathIgnorePatterns: PLATFORM_DIRECTORIES.map((name) => `<rootDir>/tests/${name}/`),
  setupFilesAfterEnv: ['./tests/support/failOnConsoleOutput.js'],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
