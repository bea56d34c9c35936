import { screen } from '@testing-library/react-native';

import {
  emitEvent,
  getButton,
  getStatusLabels,
  getTexts,
  press,
  pressInOrder,
  renderListDetail,
  renderTab,
  typeAndSubmit,
} from '../support/renderApp';
import { buildList } from '../support/seedData';

const LISTS = [buildList({ name: 'Alps', items: ['Skis'] }), buildList({ name: 'Coast' })];
const TRIAL_LABEL = 'Start 7-day free trial';

async function renderPaywall(billing) {
  const services = await renderTab('Lists', { billing, lists: LISTS });
  await press('New list');
  return services;
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

test('carries on with the blocked action after a purchase', async () => {
  await renderPaywall('free');

  await press(TRIAL_LABEL);

  expect(queryHeading('New list')).toBeOnTheScreen();
});

test("buys the chosen product at the store's price", async () => {
  const { billing } = await renderPaywall('free');
  jest.spyOn(billing, 'purchase');

  await press(/€2.49/, 'radio');
  await press(TRIAL_LABEL);

  expect(billing.purchase).toHaveBeenCalledWith('roadstow_premium_monthly');
});

test('leads with the benefit that opened it', async () => {
  await renderTab('Documents');

  await press(/Get reminded in time/);

  expect(getTexts(/^(Unlimited lists|Deadline reminders)$/)).toEqual([
    'Deadline reminders',
    'Unlimited lists',
  ]);
});

test('promises no trial to a lapsed subscriber', async () => {
  await renderPaywall('lapsed');

  expect(getButton('Subscribe')).toBeOnTheScreen();
  expect(screen.queryByText(/free/)).toBeNull();
});

test('shows that prices are loading', async () => {
  await renderPaywall('slow');

  expect(getButton('Loading prices')).toBeBusy();
});

test('loads the prices again after the store was unavailable', async () => {
  const { billing } = await renderPaywall('offline');
  await emitEvent(() => billing.setMode('free'));

  await press('Load prices again');

  expect(screen.getByText('€14.99')).toBeOnTheScreen();
});

test('retries a refused purchase', async () => {
  const { billing } = await renderPaywall('refusing');
  await press(TRIAL_LABEL);
  expect(screen.getByText(/The store declined/)).toBeOnTheScreen();
  await emitEvent(() => billing.setMode('free'));

  await press('Try again');

  expect(queryHeading('New list')).toBeOnTheScreen();
});

test('stays open without a message after a cancelled purchase', async () => {
  await renderPaywall('cancelling');
  const textsBeforePurchase = getTexts(/./);

  await press(TRIAL_LABEL);

  expect(getTexts(/./)).toEqual(textsBeforePurchase);
});

test('a pending purchase grants nothing until the store approves it', async () => {
  const { billing } = await renderPaywall('pending');
  await press(TRIAL_LABEL);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  await emitEvent(() => billing.setMode('premium'));

  expect(queryHeading('New list')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderPaywall('free');

  await press('Restore purchase');

  expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
});

test("Terms opens the store's own terms", async () => {
  const { billing, device } = await renderPaywall('free');

  await press('Terms', 'link');

  expect(device.openUrl).toHaveBeenCalledWith(billing.termsUrl);
});

test.each([
  ['duplicating', [/Alps/, 'List menu', 'Duplicate']],
  ['unarchiving', [/Archived/, 'Unarchive']],
])('%s a third list opens the paywall', async (actionName, buttonNames) => {
  await renderTab('Lists', { lists: [...LISTS, buildList({ name: 'Old', archived: true })] });

  await pressInOrder(...buttonNames);

  expect(queryHeading('Roadstow Premium')).toBeOnTheScreen();
});

test('archived lists do not count toward the limit', async () => {
  await renderTab('Lists', { lists: [LISTS[0], buildList({ name: 'Old', archived: true })] });

  await press('New list');

  expect(queryHeading('New list')).toBeOnTheScreen();
});

test('every list stays editable after a lapse', async () => {
  await renderListDetail(['Kettle'], { billing: 'lapsed', lists: LISTS });

  await typeAndSubmit('Add an item', 'Wok');

  expect(getStatusLabels()).toEqual(['Kettle: Open', 'Wok: Open']);
});
