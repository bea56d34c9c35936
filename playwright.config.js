const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function createScreenshotProject(variant, options) {
  return {
    name: `screenshots-${variant}`,
    testMatch: 'tours.spec.js',
    use: { screenshotDirectory: `screenshots/${variant}`, ...options },
  };
}

module.exports = defineConfig({
  testDir: 'tests/e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e' },
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('de', { viewport: SMALL_PHONE, locale: 'de-DE' }),
    createScreenshotProject('fi', { viewport: SMALL_PHONE, locale: 'fi-FI' }),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // Requesting the bundle waits for the first build, which takes longer than a test may.
    url: `http://localhost:${PORT}/index.bundle?platform=web&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
