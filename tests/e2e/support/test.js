import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './createAppDriver';

// react-native-web prints these about props that libraries pass and that phones support.
const BROWSER_ONLY_NOTICES = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  'Animated: `useNativeDriver` is not supported',
];

function isProblem(message) {
  const isBrowserOnly = BROWSER_ONLY_NOTICES.some((notice) => message.text().startsWith(notice));
  return ['warning', 'error'].includes(message.type()) && !isBrowserOnly;
}

/** Every test that uses `app` also fails on console output and on a request to another host. */
export const test = baseTest.extend({
  screenshotDirectory: [null, { option: true }],

  async app({ page, locale, baseURL }, runTest) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => isProblem(message) && problems.push(message.text()));
    page.on('request', (request) => {
      const isLocal = [baseURL, 'data:', 'blob:'].some((prefix) =>
        request.url().startsWith(prefix),
      );
      if (!isLocal) problems.push(`Request to ${request.url()}`);
    });

    await runTest(createAppDriver(page, locale));

    expect(problems).toEqual([]);
  },
});
