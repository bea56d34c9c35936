import { expect } from '@playwright/test';

import { LANGUAGES } from '../../src/i18n/languages';
import { test } from './support/test';

function findClippedTexts(container) {
  const texts = [...container.querySelectorAll('[dir=auto]')];
  return texts
    .filter((text) => text.scrollWidth > text.clientWidth)
    .map((text) => text.textContent);
}

test.describe('at 320 pt', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const language of Object.keys(LANGUAGES)) {
    test(`no tab or Cockpit label is cut off in ${language}`, async ({ app, page }) => {
      await app.openApp({ scenario: 'sample', language });

      expect(await page.locator('#root').evaluate(findClippedTexts)).toEqual([]);
    });
  }

  test('the status chip stays whole beside an 80-character name', async ({ app, page }) => {
    const name = 'W'.repeat(80);
    await app.openApp({ scenario: 'sample' });
    await app.tapRow('Lake Garda');
    await app.tapRow('Passports or ID cards');
    await app.fillField('Name', name);
    await app.tap('Save');

    await app.tap(`${name}: Packed`);

    await expect(page.getByLabel(`${name}: Missing`).getByText('Missing')).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 1366 } });

  test('content keeps a readable width', async ({ app, page }) => {
    await app.openApp({ scenario: 'sample' });

    const { width } = await page.getByRole('button', { name: 'Lake Garda' }).boundingBox();

    expect(width).toBeLessThanOrEqual(640);
  });
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the dev menu loads a scenario', async ({ app }) => {
    await app.openApp({ scenario: 'empty' });

    await app.tap('Scenario: sample');

    await expect(app.getByRole('heading', 'Sunny')).toBeVisible();
  });
});
