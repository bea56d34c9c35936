async function openPaywall({ t, ...app }, billing) {
  await app.openApp({ scenario: 'sample', billing });
  await app.openTab('lists');
  await app.tap(t('lists.new'));
}

export async function visitExport({ t, ...app }) {
  await app.openApp({ scenario: 'sample' });
  await app.tapRow('Lake Garda');
  await app.tap(t('list.menu'));
  await app.tap(t('export.open'));
  await app.captureState('export-free');
  await app.tapRow(t('export.addLists'));
  await app.captureState('paywall');
  await app.tap(t('privacy.title'));
  await app.captureState('paywall-privacy');
  await app.closeTopmost();
  await app.tap(t('paywall.startTrial', { count: 7 }));
  await app.captureState('export-premium');
  await app.page.evaluate(() => delete URL.createObjectURL);
  await app.tap(t('export.formats.pdf.share'));
  await app.captureState('export-failed');
}

export async function visitPaywallStates(app) {
  const { t } = app;
  for (const billing of ['slow', 'offline']) {
    await openPaywall(app, billing);
    await app.captureState(`paywall-${billing}`);
  }
  for (const billing of ['pending', 'refusing']) {
    await openPaywall(app, billing);
    await app.tap(t('paywall.startTrial', { count: 7 }));
    await app.captureState(`paywall-${billing}`);
  }
  await openPaywall(app, 'lapsed');
  await app.tap(t('paywall.restore'));
  await app.captureState('paywall-nothing-to-restore');
}

export async function visitSettings({ t, ...app }) {
  await app.openApp({ scenario: 'sample', billing: 'trial' });
  await app.openTab('settings');
  await app.captureState('settings');
  for (const settingName of ['language', 'appearance', 'defaultReminder', 'distance']) {
    await app.tapRow(t(`settings.${settingName}`));
    await app.captureState(`settings-${settingName}`);
    await app.closeTopmost();
  }
  await app.scrollDown();
  await app.captureState('settings-end');
  await app.tap(t('privacy.title'));
  await app.captureState('privacy');
  await app.goBack();
  await app.tap(t('settings.deleteAll'));
  await app.captureState('settings-delete-dialog');
  await app.openApp({ billing: 'lapsed' });
  await app.captureState('cockpit-lapsed');
}
