import { expect } from '@playwright/test';

import { test } from './support/test';

const ITEM_LINES = ['2 x sleeping bags', '16A mains lead', 'Spare fuses', 'Head torch'];

async function createList(app, lines) {
  await app.openApp({ scenario: 'empty' });
  await app.fillField('What do you call your vehicle?', 'Sunny');
  await app.tap('Continue');
  await app.tap('Create your first list');
  await app.fillField('Name', 'Cornwall');
  await app.tap('Create list');
  await app.getByRole('textbox', 'Add an item').focus();
  for (const line of lines) await app.page.keyboard.type(`${line}\n`);
}

test('a new user types a list, packs it, reloads and finds an item', async ({ app, page }) => {
  await createList(app, ITEM_LINES);
  await app.tap('Pack');
  for (let index = 0; index < ITEM_LINES.length; index += 1) await app.tap('Packed');
  await expect(app.getByRole('heading', 'Ready to roll')).toBeVisible();

  await page.reload();
  await app.tap('Travel mode');
  await page.getByRole('searchbox').fill('fuses spare');

  await expect(page.getByRole('button', { name: /: Packed$/ })).toHaveCount(1);
  await expect(app.getByRole('button', 'Spare fuses: Packed')).toBeVisible();
});

test('quick add scrolls each new item into view', async ({ app }) => {
  await createList(
    app,
    Array.from({ length: 20 }, (_, index) => `Box #${index}`),
  );

  await expect(app.getByRole('button', 'Box #19: Open')).toBeInViewport({ ratio: 0.9 });
});

test('swiping a card right packs it, and left marks it missing', async ({ app }) => {
  await createList(app, ['Kettle', 'Lighter']);
  await app.tap('Pack');

  await app.swipeElement(app.getByRole('heading', 'Kettle'), 160);
  await app.swipeElement(app.getByRole('heading', 'Lighter'), -160);
  await app.tap('Done');

  await expect(app.getByRole('button', 'Kettle: Packed')).toBeVisible();
  await expect(app.getByRole('button', 'Lighter: Missing')).toBeVisible();
});

test('swiping a list card offers Duplicate', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample', billing: 'premium' });
  await app.openTab('lists');

  await app.swipeElement(page.getByRole('button', { name: 'Lake Garda' }), -150);
  await app.tapElement(app.getVisibleText('Duplicate').first());

  await expect(page.getByRole('button', { name: 'Lake Garda (copy)' })).toBeVisible();
});

test('the sample trip leads from its countdown through the payload to the departure check', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'sample' });
  await expect(app.getVisibleText('Departure in 3 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Due before you are back' })).toContainText(
    'Insurance',
  );

  await app.tapRow('9 unweighed');
  await app.tapRow('9 items have no weight');
  await app.fillField('Weight each', '400');
  await app.tap('Save');
  await app.closeTopmost();
  await expect(page.getByRole('heading', { name: /About \d+\skg over/ })).toBeVisible();

  await app.goBack();
  await app.tap('Travel mode');
  await app.tap('Departure check');
  for (const step of await page.getByRole('checkbox').all()) await app.tapElement(step);
  await expect(app.getByRole('button', 'Ready to roll')).toBeVisible();
});
