import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { PHOTO_PATH } from './support/fixturePaths';
import { test } from './support/test';

test('a downloaded spreadsheet imports again with every item', async ({ app }) => {
  await app.openApp({ scenario: 'sample', billing: 'premium' });
  await app.tapRow('Lake Garda');
  await app.tap('List menu');
  await app.tap('Export');
  await app.tapRow('Spreadsheet', 'radio');
  const download = await app.downloadFile('Share spreadsheet');

  await app.goBack();
  await app.openTab('lists');
  await app.tap('Import a list');
  await app.chooseFile('Choose a file', {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: readFileSync(await download.path()),
  });

  await expect(app.getByRole('button', 'Import 111 items')).toBeVisible();
});

test('a double tap zooms a document photo', async ({ app }) => {
  await app.openApp({ scenario: 'sample' });
  await app.tapRow('In 20 days');
  await app.chooseFile('Choose photo', PHOTO_PATH);
  await app.tap('View photo 1');
  const viewer = app.getByRole('img', 'Photo 1 of 1');

  await viewer.dblclick();

  await expect
    .poll(async () => (await viewer.locator('img').boundingBox()).width)
    .toBeGreaterThan(900);
});
