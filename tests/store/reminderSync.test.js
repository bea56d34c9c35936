import fc from 'fast-check';

import { LEAD_DAY_OPTIONS } from '../../src/domain/reminders';
import { assertProperty } from '../support/assertProperty';
import { getReminderTime } from '../support/clock';
import { getScheduledDates } from '../support/createTestServices';
import { buildDocument } from '../support/seedData';
import { startSeededStore, startTestStore, waitForSubscribers } from '../support/startTestStore';

test('schedules everything again when the scheduler comes up empty', async () => {
  const { services } = await startSeededStore({ billing: 'premium', documents: [buildDocument()] });
  services.notifications.reminders.clear();

  const store = await startTestStore(services);

  expect([...services.notifications.reminders.keys()]).toEqual(
    store.getState().data.documents[0].notificationIds,
  );
});

test('schedules the soonest 60 of 65 reminders', async () => {
  const documents = Array.from({ length: 13 }, (_, index) =>
    buildDocument({
      title: `Paper ${index}`,
      expiresInDays: 100 * (index + 1),
      reminderLeadDays: LEAD_DAY_OPTIONS,
    }),
  );

  const { services } = await startSeededStore({ billing: 'premium', documents });

  expect(getScheduledDates(services)).toHaveLength(60);
  expect(getScheduledDates(services).at(-1)).toEqual(getReminderTime(1200));
});

test('keeps a reminder that is due but has not been delivered yet', async () => {
  const { services } = await startSeededStore({
    billing: 'premium',
    documents: [buildDocument({ expiresInDays: 1 })],
  });

  jest.setSystemTime(getReminderTime(1).getTime() + 60_000);
  services.device.events.foreground.emit();
  await waitForSubscribers();

  expect(getScheduledDates(services)).toEqual([getReminderTime(1)]);
});

const title = fc.constantFrom('a', 'b', 'c');

const eventArbitrary = fc.oneof(
  fc.record({
    document: fc.record({
      title,
      expiresInDays: fc.integer({ min: -5, max: 90 }),
      reminderLeadDays: fc.subarray(LEAD_DAY_OPTIONS),
    }),
  }),
  fc.record({ deletedId: title }),
  fc.record({ billingMode: fc.constantFrom('premium', 'trial', 'lapsed', 'offline') }),
  fc.record({ permission: fc.record({ granted: fc.boolean() }) }),
);

/** Applies one event to the store and to `model`, which knows nothing of the app's planner. */
async function applyEvent(
  { document, deletedId, billingMode, permission },
  { actions, services },
  model,
) {
  if (document) {
    actions.saveDocument(buildDocument(document));
    model.documents.set(document.title, document);
  } else if (deletedId) {
    actions.deleteDocument({ documentId: deletedId });
    model.documents.delete(deletedId);
  } else if (billingMode) {
    services.billing.setMode(billingMode);
    if (billingMode !== 'offline') model.isPremium = billingMode !== 'lapsed';
  } else {
    services.notifications.permission = permission;
    services.device.events.foreground.emit();
    model.isGranted = permission.granted;
  }
  await waitForSubscribers();
}

function getExpectedDates({ documents, isPremium, isGranted }) {
  if (!isPremium || !isGranted) return [];
  return [...documents.values()]
    .flatMap(({ expiresInDays, reminderLeadDays }) =>
      [...reminderLeadDays, 0].map((leadDays) => expiresInDays - leadDays),
    )
    .filter((dayOffset) => dayOffset > 0)
    .sort((first, second) => first - second)
    .map(getReminderTime);
}

test('what is scheduled equals the plan after any sequence of changes', async () => {
  await assertProperty(
    fc.asyncProperty(fc.array(eventArbitrary, { minLength: 5, maxLength: 15 }), async (events) => {
      const store = await startSeededStore({ billing: 'premium' });
      const model = { documents: new Map(), isPremium: true, isGranted: true };
      for (const event of events) {
        await applyEvent(event, store, model);
        expect(getScheduledDates(store.services)).toEqual(getExpectedDates(model));
      }
    }),
    { numRuns: 50 },
  );
});
