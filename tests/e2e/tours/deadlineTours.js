import { PHOTO_PATH } from '../support/fixturePaths';

export async function visitDocuments({ t, ...app }) {
  await app.openApp({ scenario: 'sample', billing: 'trial' });
  await app.openTab('documents');
  await app.tapRow(t('documents.types.gasCheck'));
  await app.chooseFile(t('photos.choose'), PHOTO_PATH);
  await app.getByRole('button', t('photos.view', { number: 1 })).waitFor();
  await app.tap(t('common.save'));
  await app.captureState('documents');
  await app.tapRow(t('documents.renew'));
  await app.captureState('document-renewal-menu');
  await app.tapRow(t('time.years', { count: 2 }));
  await app.captureState('document-renewal');
  await app.tap(t('documents.replacePhotos'));
  await app.captureState('document-renewal-photos');
  await app.tap(t('common.save'));
  await app.tapRow(t('documents.renew'));
  await app.tapRow(t('time.years', { count: 2 }));
  await app.tap(t('common.save'));
  await app.tapRow(t('documents.dueFilter'), 'radio');
  await app.captureState('documents-none-due');
  await app.tap(t('documents.new'));
  await app.page.getByRole('combobox').selectOption('other');
  await app.tap(t('common.save'));
  await app.captureState('document-errors');
  await app.tap(t('documents.suggestions.gasHose'));
  await app.tapRow(`${t('documents.expiryDate')}: `);
  await app.tapRow(`+${t('time.years', { count: 2 })}`);
  await app.captureState('date-sheet');
  await app.tap(t('common.done'));
  await app.captureState('document-editor');
}

export async function visitDeniedPermissions({ t, ...app }) {
  await app.openApp({ scenario: 'sample', billing: 'premium', permissions: 'denied' });
  await app.openTab('documents');
  await app.captureState('documents-permission');
  await app.tap(t('documents.new'));
  await app.tap(t('photos.take'));
  await app.scrollDown();
  await app.captureState('camera-permission');
}

export async function visitService({ t, ...app }) {
  await app.openApp({ scenario: 'sample', billing: 'premium' });
  await app.openTab('service');
  await app.captureState('service');
  await app.tapRow(t('service.nextService'));
  await app.captureState('service-next-editor');
  await app.closeTopmost();
  await app.tapRow(t('service.update'));
  await app.captureState('service-odometer');
  await app.closeTopmost();
  await app.tapRow('Two front tyres');
  await app.captureState('service-entry-editor');
  await app.tapRow(t('service.currency'));
  await app.captureState('service-currency');
  await app.closeTopmost();
  await app.tap(t('service.deleteEntry'));
  await app.captureState('service-delete-dialog');
}
