/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { addCalendarMonths, toCalendarDate } from '../../src/domain/calendarDate';
import { getDeadlineState } from '../../src/domain/deadlines';
import { getReminderDates, LEAD_DAY_OPTIONS } from '../../src/domain/reminders';
import { getFormatter } from '../../src/i18n/formatter';
import { assertProperty } from '../support/assertProperty';
import { getScheduledDates } from '../support/createTestServices';
import { buildDocument, createSeededServices, readStoredData } from '../support/seedData';
import { startSeededStore, startTestStore, waitForSubscribers } from '../support/startTestStore';

const { setTimeZone } = globalThis;

const calendarDateArbitrary = fc
  .date({ min: new Date('2027-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

describe.each([
  ['Europe/Berlin', -60],
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => setTimeZone(timeZone));

  test('Date really uses the zone', () => {
    expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test('a calendar date survives parsing and formatting', () => {
    assertProperty(
      fc.property(calendarDateArbitrary, (calendarDate) => {
        expect(toCalendarDate(parseISO(calendarDate))).toBe(calendarDate);
      }),
    );
  });

  test.each([
    ['2027-03-17T23:59', 'valid'],
    ['2027-03-18T00:00', 'dueSoon'],
    ['2027-04-17T23:59', 'dueSoon'],
    ['2027-04-18T00:00', 'expired'],
  ])('at %s a document that expires on 17 April is %s', (localTime, expectedState) => {
    expect(
      getDeadlineState({ expiryDate: '2027-04-17', reminderLeadDays: [7] }, parseISO(localTime)),
    ).toBe(expectedState);
  });

  test('a 60-day lead starts "due soon" earlier', () => {
    expect(
      getDeadlineState(
        { expiryDate: '2027-04-17', reminderLeadDays: [60] },
        parseISO('2027-02-16'),
      ),
    ).toBe('dueSoon');
  });

  test('renewing 29 February by 12 months gives 28 February', () => {
    expect(addCalendarMonths('2028-02-29', 12)).toBe('2029-02-28');
  });

  test('every reminder falls at 09:00 local time', () => {
    assertProperty(
      fc.property(
        calendarDateArbitrary,
        fc.subarray(LEAD_DAY_OPTIONS),
        (expiryDate, reminderLeadDays) => {
          const dates = getReminderDates({ expiryDate, reminderLeadDays }, new Date(2026, 0, 1));
          expect(dates.map((date) => date.toTimeString().slice(0, 5))).toEqual(
            Array(reminderLeadDays.length + 1).fill('09:00'),
          );
        },
      ),
    );
  });

  test.each([
    ['08:59', 1],
    ['09:00', 0],
  ])('at %s on the expiry day, %d reminders remain', (time, expectedCount) => {
    expect(
      getReminderDates(
        { expiryDate: '2027-04-17', reminderLeadDays: [7] },
        parseISO(`2027-04-17T${time}`),
      ),
    ).toHaveLength(expectedCount);
  });
});

test('a date picked at 00:30 in Berlin is the same day in Los Angeles', () => {
  setTimeZone('Europe/Berlin');
  const calendarDate = toCalendarDate(new Date(2027, 3, 17, 0, 30));

  setTimeZone('America/Los_Angeles');

  expect(getFormatter('en-GB').formatDate(calendarDate)).toBe('17 Apr 2027');
});

test('saving a document three times in Auckland does not move its date', async () => {
  setTimeZone('Pacific/Auckland');
  const services = await createSeededServices({
    documents: [buildDocument({ expiryDate: '2027-04-17' })],
  });

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    const store = await startTestStore(services);
    store.actions.saveDocument(store.getState().data.documents[0]);
    await store.flushWrites();
  }

  expect((await readStoredData(services)).documents[0].expiryDate).toBe('2027-04-17');
});

test('reminders in Berlin follow the change to summer time', () => {
  setTimeZone('Europe/Berlin');

  const dates = getReminderDates(
    { expiryDate: '2027-04-05', reminderLeadDays: [14] },
    new Date(2027, 0, 1),
  );

  expect(dates).toEqual([new Date('2027-03-22T08:00Z'), new Date('2027-04-05T07:00Z')]);
});

test('reminders scheduled in Berlin move to 09:00 Lisbon time, without duplicates', async () => {
  setTimeZone('Europe/Berlin');
  const { services } = await startSeededStore({
    billing: 'premium',
    documents: [buildDocument({ expiryDate: '2027-07-15' })],
  });

  setTimeZone('Europe/Lisbon');
  services.device.events.foreground.emit();
  await waitForSubscribers();

  expect(getScheduledDates(services)).toEqual([
    new Date('2027-07-01T08:00Z'),
    new Date('2027-07-15T08:00Z'),
  ]);
});
