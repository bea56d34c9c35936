import { addDays } from 'date-fns/addDays';

import { getFixturePath, PHOTO_PATH } from '../support/fixturePaths';

export async function visitImport({ t, ...app }) {
  await app.openApp({ scenario: 'sample', billing: 'premium' });
  await app.openTab('lists');
  await app.tap(t('import.open'));
  await app.captureState('import');
  await app.chooseFile(t('import.chooseFile'), PHOTO_PATH);
  await app.getByRole('heading', t('errors.title')).waitFor();
  await app.captureState('import-error');
  await app.closeTopmost();
  await app.chooseFile(t('import.chooseFile'), getFixturePath('import/de_excel.csv'));
  await app.captureState('import-preview');
  await app.tapRow(t('import.warningCount', { count: 1 }));
  await app.captureState('import-warnings');
  await app.closeTopmost();
  await app.tap(t('import.changeColumns'));
  await app.captureState('import-columns');
}

export async function visitBackup({ t, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.openTab('settings');
  await app.tapRow(t('backup.create'));
  await app.captureState('backup-dialog');
  const downloadEvent = app.page.waitForEvent('download');
  await app.tap(t('backup.chooseDirectory'));
  await app.captureState('backup-progress');
  const download = await downloadEvent;
  await app.captureState('backup-written');
  await app.chooseFile(t('backup.restore'), await download.path());
  await app.captureState('restore');
  await app.tap(t('backup.replace'));
  await app.getVisibleText(t('backup.restored')).waitFor();
  await app.page.clock.setSystemTime(addDays(new Date(), 100));
  await app.openApp({});
  await app.scrollDown();
  await app.captureState('cockpit-backup-due');
}

export async function visitRecovery({ page, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await page.waitForFunction(() => localStorage.getItem('recovery.json'));
  await page.evaluate(() => localStorage.setItem('activeGeneration', '{'));
  await app.openApp({});
  await app.captureState('recovery');
}

export async function visitSaveError({ t, page, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.tap(t('pack.title'));
  await page.evaluate(() => delete Storage.prototype.setItem);
  await app.tap(t('status.packed'));
  await app.getVisibleText(t('errors.saveFailed')).waitFor();
  await app.captureState('save-error');
}

export async function visitRenderError({ t, page, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await page.evaluate(() => {
    // The Payload screen needs this constructor, and React logs the error that it catches.
    delete window.Float64Array;
    console.error = () => {};
  });
  await app.tapRow(t('payload.title'));
  await app.getByRole('heading', t('recovery.renderErrorTitle')).waitFor();
  await app.captureState('render-error');
}
