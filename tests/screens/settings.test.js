import { screen } from '@testing-library/react-native';

import { darkColors } from '../../src/theme/tokens';
import {
  emitEvent,
  fillField,
  getTab,
  getTexts,
  launchApp,
  openTab,
  press,
  renderTab,
} from '../support/renderApp';
import { buildDocument, createSeededServices } from '../support/seedData';

test('a new language applies at once to screens, reminders and widgets', async () => {
  const { notifications, widgets } = await renderTab('Settings', {
    billing: 'premium',
    documents: [buildDocument()],
  });

  await press(/Language/);
  await press('Deutsch', 'radio');

  expect(getTab('Einstellungen')).toBeOnTheScreen();
  expect(notifications.reminders.get('insurance:0').body).toBe('Läuft am 20. Aug. 2027 ab');
  expect(widgets.snapshots.at(-1).language).toBe('de');
});

test('the dark appearance applies to the theme and to native controls', async () => {
  const { device } = await renderTab('Settings');

  await press(/Appearance/);
  await press('Dark', 'radio');

  expect(screen.getByRole('heading')).toHaveStyle({ color: darkColors.text });
  expect(device.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('renames the vehicle', async () => {
  await renderTab('Settings');

  await press(/Sunny/);
  await fillField('Name', 'Dolly');
  await press('Save');
  await openTab('Cockpit');

  expect(screen.getByRole('heading', { name: 'Dolly' })).toBeOnTheScreen();
});

test('shows when a trial ends', async () => {
  await renderTab('Settings', { billing: 'trial' });

  expect(getTexts(/^Premium trial|^Active/)).toEqual(['Premium trial', 'Active until 19 May 2027']);
});

test('shows no date where the store reports none', async () => {
  const services = await createSeededServices({ billing: 'premium' });
  services.billing.reportsRenewalDate = false;
  await launchApp(services);

  await openTab('Settings');

  expect(getTexts(/^Active/)).toEqual(['Active']);
});

test("Manage subscription opens the store's page", async () => {
  const { billing, device } = await renderTab('Settings', { billing: 'premium' });

  await press('Manage subscription');

  expect(device.openUrl).toHaveBeenCalledWith(billing.manageUrl);
});

test('Restore purchase can be retried after a failure', async () => {
  const { billing } = await renderTab('Settings', { billing: 'offline' });
  await press('Restore purchase');
  await emitEvent(() => billing.setMode('premium'));

  await press('Try again');

  expect(screen.getByText('Premium is active.')).toBeOnTheScreen();
});
