import { expect } from '@playwright/test';

import { test } from './support/test';

// A double click stays at one position, so its second click hits whatever the first one revealed.

test('a double tap in Pack mode answers one card', async ({ app }) => {
  await app.openApp({ scenario: 'sample' });
  await app.tap('Pack mode');

  await app.tapTwice('Packed');

  await expect(app.getVisibleText(/^\d+ \/ 39$/)).toHaveText('2 / 39');
});

test('a double tap on Preview does not start the import', async ({ app }) => {
  await app.openApp({ scenario: 'sample', billing: 'premium' });
  await app.openTab('lists');
  await app.tap('Import a list');
  await app.fillField('Paste your list', 'Kettle');

  await app.tapTwice('Preview');
  await app.tap('Kettle', 'checkbox');

  await expect(app.getByRole('button', 'Import 0 items')).toBeDisabled();
});

test('a double tap on a status chip steps twice', async ({ app }) => {
  await app.openApp({ scenario: 'sample' });
  await app.tapRow('Lake Garda');

  await app.tapTwice('Driving licences: Open');

  await expect(app.getByRole('button', 'Driving licences: Missing')).toBeVisible();
});
