async function completeOnboarding({ t, ...app }, name) {
  await app.fillField(t('onboarding.vehicleName'), name);
  await app.tap(t('common.continue'));
}

export async function visitFreshInstall(app) {
  const { t } = app;
  await app.openApp({ scenario: 'empty' });
  await app.captureState('onboarding');
  await app.tap(t('common.continue'));
  await app.captureState('onboarding-error');
  await completeOnboarding(app, 'Sunny');
  await app.captureState('cockpit-empty');
  await app.tap(t('pack.title'));
  await app.captureState('pack-nothing');
  await app.closeTopmost();
  await app.tap(t('travel.title'));
  await app.captureState('travel-empty');
  await app.closeTopmost();
  for (const tabName of ['documents', 'service', 'settings']) {
    await app.openTab(tabName);
    await app.captureState(`${tabName}-empty`);
  }
  await app.tapRow(t('payload.title'));
  await app.captureState('payload-empty');
  await app.goBack();
  await app.openTab('lists');
  await app.captureState('lists-empty');
  await app.tap(t('lists.new'));
  await app.fillField(t('columns.name'), 'Norway');
  await app.tap(t('templates.create'));
  await app.captureState('list-empty');
  await app.tap(t('list.menu'));
  await app.tap(t('export.open'));
  await app.captureState('export-empty');
  await app.closeTopmost();
  await app.tap(t('list.menu'));
  await app.tap(t('categories.edit'));
  await app.captureState('categories-empty');
  await app.goBack();
  await app.goBack();
  await app.captureState('lists-no-items');
  for (const filter of ['open', 'missing']) {
    await app.tap(t(`lists.filters.${filter}`), 'radio');
    await app.captureState(`lists-none-${filter}`);
  }
}

export async function visitLongestNames(app) {
  const { t } = app;
  const createName = (length) => 'Wohnmobilstellplatz'.repeat(5).slice(0, length);
  await app.openApp({ scenario: 'empty' });
  await completeOnboarding(app, createName(40));
  await app.tap(t('lists.createFirst'));
  await app.fillField(t('columns.name'), createName(60));
  await app.tap(t('templates.create'));
  await app.fillField(t('items.quickAdd'), createName(81));
  await app.captureState('long-quick-add');
  await app.fillField(t('items.quickAdd'), `999x ${createName(80)}`);
  await app.tap(t('items.add'));
  await app.captureState('long-list');
  await app.goBack();
  await app.captureState('long-cockpit');
  await app.tap(t('travel.title'));
  await app.captureState('long-travel');
  await app.closeTopmost();
  await app.tap(t('pack.title'));
  await app.captureState('long-pack');
  await app.tap(t('status.packed'));
  await app.captureState('pack-finished');
}
