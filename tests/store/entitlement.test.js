import { addDays } from 'date-fns/addDays';

import { purchasePremium } from '../../src/store/entitlement';
import { selectIsPremium } from '../../src/store/selectors';
import { NOW } from '../support/clock';
import { createDeferred } from '../support/createDeferred';
import { createTestServices, getScheduledDates } from '../support/createTestServices';
import { buildDocument, createSeededServices } from '../support/seedData';
import { startSeededStore, startTestStore, waitForSubscribers } from '../support/startTestStore';

const GRACE_MS = 3 * 24 * 60 * 60 * 1000;
const FREE = { isPremium: false, isTrial: false, expiresAt: null };

/** Caches a trial, and restarts `offsetMs` after its end with the store in `billingMode`. */
async function restartAfterTrial(offsetMs, billingMode) {
  const { services, getState } = await startSeededStore({
    billing: 'trial',
    documents: [buildDocument()],
  });
  const { billing } = createTestServices({ billing: billingMode });
  jest.setSystemTime(Date.parse(getState().entitlement.expiresAt) + offsetMs);
  return startTestStore({ ...services, billing });
}

test.each(['offline', 'refusing', 'slow'])(
  'keeps premium to the end of the grace period while the store is %s',
  async (mode) => {
    const store = await restartAfterTrial(GRACE_MS, mode);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(selectIsPremium(store.getState())).toBe(true);
  },
);

test('ends premium one millisecond after the grace period', async () => {
  const store = await restartAfterTrial(GRACE_MS + 1, 'offline');

  expect(selectIsPremium(store.getState())).toBe(false);
});

test('a confirmed lapse gets no grace', async () => {
  const store = await restartAfterTrial(1, 'lapsed');

  expect(selectIsPremium(store.getState())).toBe(false);
});

test.each([
  ['a confirmed lapse', 1, 'lapsed'],
  ['the end of the grace period', GRACE_MS + 1, 'offline'],
])('%s cancels the reminders', async (description, offsetMs, mode) => {
  const { services } = await restartAfterTrial(offsetMs, mode);

  expect(getScheduledDates(services)).toEqual([]);
});

test('an expired cache cancels no reminder while the check is running', async () => {
  const { services } = await restartAfterTrial(GRACE_MS + 1, 'slow');

  expect(getScheduledDates(services)).toHaveLength(2);
});

test('start-up does not wait for the check', async () => {
  const store = await startSeededStore({ billing: 'slow' });

  expect(store.getState()).toMatchObject({ loadStatus: 'ready', isEntitlementChecked: false });
});

test.each([
  [7999, true],
  [8001, false],
])('an answer after %d ms is accepted: %s', async (delayMs, isAccepted) => {
  const services = await createSeededServices();
  const premium = { isPremium: true, isTrial: false, expiresAt: addDays(NOW, 30).toISOString() };
  services.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, delayMs, premium));
  const store = await startTestStore(services);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectIsPremium(store.getState())).toBe(isAccepted);
});

test('a purchase has no timeout', async () => {
  const store = await startSeededStore({ billing: 'slow' });

  const outcome = purchasePremium(store, 'roadstow_premium_yearly');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('active');
});

test('an answer from before a purchase does not undo it', async () => {
  const services = await createSeededServices();
  const check = createDeferred();
  services.billing.getEntitlement = () => check.promise;
  const store = await startTestStore(services);
  await purchasePremium(store, 'roadstow_premium_yearly');

  check.resolve(FREE);
  await waitForSubscribers();

  expect(selectIsPremium(store.getState())).toBe(true);
});
