import { advanceClock, readWidget, resetWidgets } from './widgetHost';

import { Platform } from 'react-native';

import { createWidgetService } from '../../src/services/widgets';
import { darkColors, lightColors } from '../../src/theme/tokens';
import { registerWidgetTask } from '../../src/widgets/registerWidgetTask';
import { buildDeadline, buildSnapshot, NOW } from './buildSnapshot';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));

const GERMAN = { language: 'de', locale: 'de-DE' };
const FILLED = {
  openCount: 21,
  missingCount: 3,
  nextDeadlines: [
    buildDeadline({ title: 'Gas check', expiryDate: '2027-05-09' }),
    buildDeadline({ title: 'Insurance', expiryDate: '2027-06-01' }),
    buildDeadline({ title: 'Next service', expiryDate: '2027-10-14', remainingKm: 4200 }),
  ],
};

function publishSnapshot(overrides) {
  return createWidgetService().publish(buildSnapshot(overrides));
}

function publishDeadline(overrides) {
  return publishSnapshot({ nextDeadlines: [buildDeadline(overrides)] });
}

function getTextColor(text) {
  return readWidget('medium').textStyles[text].color;
}

beforeAll(registerWidgetTask);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await resetWidgets();
});

describe('content', () => {
  test('shows the open and missing counts in the small widget', async () => {
    await publishSnapshot(FILLED);

    expect(readWidget('small').texts).toEqual(['Roadstow', '21', 'open items', '3 missing']);
  });

  test('adds the three deadlines in the medium widget', async () => {
    await publishSnapshot(FILLED);

    expect(readWidget('medium').texts).toEqual([
      ...['Roadstow', '21', 'open items', '3 missing'],
      ...['Gas check', 'Expired 9 May'],
      ...['Insurance', 'Due 1 Jun'],
      ...['Next service', 'Due 14 Oct'],
    ]);
  });

  test.each([
    ['small', ['No open items']],
    ['medium', ['No open items', 'No deadlines']],
  ])('shows the empty state in the %s widget', async (size, expectedTexts) => {
    await publishSnapshot();

    expect(readWidget(size).texts).toEqual(expectedTexts);
  });

  test('shows deadlines when there are no items', async () => {
    await publishDeadline({ title: 'Insurance', expiryDate: '2027-06-01' });

    expect(readWidget('medium').texts).toEqual(['No open items', 'Insurance', 'Due 1 Jun']);
  });

  test('omits the missing count when it is zero', async () => {
    await publishSnapshot({ openCount: 1 });

    expect(readWidget('small').texts).toEqual(['Roadstow', '1', 'open item']);
  });

  test('shows the missing count when no item is open', async () => {
    await publishSnapshot({ missingCount: 2 });

    expect(readWidget('small').texts).toContain('2 missing');
  });

  test('shows a service past its distance as overdue, without a date', async () => {
    await publishDeadline({ title: 'Next service', expiryDate: '2027-10-14', remainingKm: -1 });

    expect(readWidget('medium').texts).toEqual(['No open items', 'Next service', 'Overdue']);
  });

  test('uses German words, numbers and dates', async () => {
    const nextDeadlines = [buildDeadline({ title: 'Gasprüfung', expiryDate: '2027-05-09' })];

    await publishSnapshot({ ...GERMAN, openCount: 4999, missingCount: 1, nextDeadlines });

    expect(readWidget('medium').texts).toEqual([
      ...['Roadstow', '4.999', 'noch offen', '1 fehlt'],
      ...['Gasprüfung', 'Abgelaufen 9. Mai'],
    ]);
  });

  test('limits a long German title to one line', async () => {
    const title = 'Kraftfahrzeughaftpflichtversicherung mit Auslandsschutzbrief';

    await publishSnapshot({ ...GERMAN, nextDeadlines: [buildDeadline({ title })] });

    expect(readWidget('medium').textStyles[title].maxLines).toBe(1);
  });
});

describe('appearance', () => {
  test.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('uses the %s palette', async (colorScheme, colors) => {
    await publishSnapshot(FILLED);

    expect(readWidget('medium', colorScheme)).toMatchObject({
      backgroundColor: colors.surface,
      textStyles: { 21: { color: colors.text }, 'Expired 9 May': { color: colors.danger } },
    });
  });
});

describe('links', () => {
  test('links to the open items, the missing items and the documents', async () => {
    await publishSnapshot(FILLED);

    expect(readWidget('medium').linkUrls).toEqual([
      'roadstow://lists/open',
      'roadstow://lists/missing',
      'roadstow://documents',
    ]);
  });

  test.each(['small', 'medium'])('links an empty %s widget to the Cockpit', async (size) => {
    await publishSnapshot();

    expect(readWidget(size).rootUrl).toBe('roadstow://cockpit');
  });
});

describe('while the app stays closed', () => {
  test('keeps a deadline valid until its longest reminder lead begins', async () => {
    await publishDeadline({ expiryDate: '2027-08-01', reminderLeadDays: [7, 60] });

    await advanceClock(new Date(2027, 5, 1, 23, 59));

    expect(getTextColor('Due 1 Aug')).toBe(lightColors.success);
  });

  test('marks a deadline as due soon from the first day of that lead', async () => {
    await publishDeadline({ expiryDate: '2027-08-01', reminderLeadDays: [7, 60] });

    await advanceClock(new Date(2027, 5, 2));

    expect(getTextColor('Due 1 Aug')).toBe(lightColors.warning);
  });

  test('keeps a deadline due until the end of its expiry day', async () => {
    await publishDeadline({ expiryDate: '2027-05-12' });

    await advanceClock(new Date(2027, 4, 12, 23, 59));

    expect(readWidget('medium').texts).toContain('Due 12 May');
  });

  test('marks a deadline as expired at the following midnight', async () => {
    await publishDeadline({ expiryDate: '2027-05-12' });

    await advanceClock(new Date(2027, 4, 13));

    expect(readWidget('medium').texts).toContain('Expired 12 May');
  });

  test('adds the year to a date once that year has ended', async () => {
    await publishDeadline({ expiryDate: '2027-05-09' });

    await advanceClock(new Date(2028, 0, 1));

    expect(readWidget('medium').texts).toContain('Expired 9 May 2027');
  });
});

if (Platform.OS === 'android') {
  test("shows the empty state in the device's language before the first start", async () => {
    await advanceClock(NOW);

    expect(readWidget('small').texts).toEqual(['Nichts offen']);
  });

  test('labels each link for TalkBack', async () => {
    await publishSnapshot(FILLED);

    expect(readWidget('medium').linkLabels).toEqual([
      'Roadstow',
      '21 open items',
      '3 missing',
      'Gas check: Expired 9 May, Insurance: Due 1 Jun, Next service: Due 14 Oct',
    ]);
  });
}

if (Platform.OS === 'ios') {
  test('renders a blank placeholder without a timeline entry', async () => {
    await publishSnapshot(FILLED);

    await resetWidgets();

    expect(readWidget('small').texts).toEqual([]);
  });

  test('draws no fill behind text on a tinted home screen', async () => {
    await publishSnapshot(FILLED);

    expect(readWidget('small', 'dark', 'accented').fillColors).toEqual(['clear']);
  });

  test.each([
    ['roadstow://lists/open', { openCount: 1, missingCount: 1 }],
    ['roadstow://lists/missing', { openCount: 0, missingCount: 1 }],
  ])('links the whole small widget to %s for %j', async (expectedUrl, counts) => {
    await publishSnapshot(counts);

    expect(readWidget('small').rootUrl).toBe(expectedUrl);
  });
}
