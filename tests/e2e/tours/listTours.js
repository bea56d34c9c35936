import { PHOTO_PATH } from '../support/fixturePaths';

export async function visitLists({ t, ...app }) {
  await app.openApp({ scenario: 'sample', billing: 'premium' });
  await app.captureState('cockpit');
  await app.openTab('lists');
  await app.captureState('lists');
  await app.swipeElement(
    app.page.getByRole('button', { name: t('catalog.templates.alwaysOnBoard') }),
    -150,
  );
  await app.captureState('lists-swiped');
  await app.tapElement(app.getVisibleText(t('common.delete')).last());
  await app.captureState('list-delete-dialog');
  await app.tap(t('common.cancel'));
  await app.tapRow(t('lists.archived'));
  await app.captureState('lists-archived');
  await app.tap(t('lists.unarchive'));
  await app.captureState('lists-archived-empty');
  await app.goBack();
  await app.tap(t('lists.filters.missing'), 'radio');
  await app.tapElement(app.page.getByRole('checkbox').first());
  await app.captureState('lists-missing');
  await app.tap(t('lists.filters.all'), 'radio');
  await app.tap(t('lists.new'));
  await app.tapRow(t('catalog.templates.summerHoliday'), 'checkbox');
  await app.captureState('new-list');
  await app.tap(t('templates.preview'));
  await app.captureState('new-list-preview');
}

export async function visitListDetail({ t, ...app }) {
  const chooseMenuAction = async (key) => {
    await app.tap(t('list.menu'));
    await app.tap(t(key));
  };
  await app.openApp({ scenario: 'sample' });
  await app.tapRow('Lake Garda');
  await app.captureState('list');

  await app.fillField(t('items.quickAdd'), t('catalog.items.waterHose').slice(0, 3));
  await app.captureState('list-suggestions');
  await app.tapRow(`${t('columns.categoryName')}: `);
  await app.captureState('list-category-choice');
  await app.closeTopmost();
  await app.tap(t('search.open'));
  await app.page.getByRole('searchbox').fill('garage');
  await app.captureState('list-search');
  await app.tap(t('search.close'));
  await app.tap(t('list.menu'));
  await app.captureState('list-menu');
  await app.tap(t('list.rename'));
  await app.captureState('list-rename');
  await app.closeTopmost();
  await chooseMenuAction('templates.addFrom');
  await app.tapRow(t('catalog.templates.withDog'), 'checkbox');
  await app.captureState('list-add-template');
  await app.closeTopmost();
  await chooseMenuAction('trip.dates');
  await app.captureState('trip-dates');
  await app.closeTopmost();
  await chooseMenuAction('categories.edit');
  await app.captureState('categories');
  await app.tapRow(t('catalog.categories.kitchen'));
  await app.captureState('category-editor');
  await app.closeTopmost();
  await app.goBack();
  await chooseMenuAction('list.reset');
  await app.captureState('list-reset-dialog');
  await app.tap(t('list.reset'));
  await app.tapRow(t('status.packed'), 'radio');
  await app.captureState('list-filter-empty');
}

export async function visitItemEditor({ t, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.tapRow('Lake Garda');
  await app.tap(t('items.add'));
  await app.fillField(t('items.weightEach'), '1,2,3');
  await app.tap(t('common.save'));
  await app.captureState('item-errors');
  await app.closeTopmost();
  await app.captureState('item-discard-dialog');
  await app.tap(t('form.discard'));
  await app.tapRow(t('catalog.items.passports'));
  await app.captureState('item-editor');
  await app.chooseFile(t('photos.choose'), PHOTO_PATH);
  await app.tap(t('photos.view', { number: 1 }));
  await app.captureState('photo-viewer');
  await app.closeTopmost();
  await app.captureState('item-photo');
  await app.tap(t('items.delete'));
  await app.tap(t('items.delete'));
  await app.captureState('item-undo-toast');
}
