import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  openTab,
  pickDate,
  press,
  pressInOrder,
  renderTab,
} from '../support/renderApp';
import { buildNextService, buildServiceEntry, readStoredData } from '../support/seedData';

const DISTANCE_SEED = {
  vehicle: { odometerKm: 52_400, odometerDate: '2027-04-22' },
  nextService: buildNextService({ dueOdometerKm: 60_000 }),
};

async function updateOdometer(text) {
  await press(/Update/);
  await fillField('Reading today', text);
  await press('Save');
}

async function chooseDistanceUnit(unitName) {
  await openTab('Settings');
  await press(/Distance/);
  await press(unitName, 'radio');
  await openTab('Service');
}

test('adds an entry with numbers as people type them', async () => {
  const services = await renderTab('Service');
  await press('New service entry');

  await fillField('What was done?', 'Tyres');
  await fillField('Odometer', '52.400');
  await fillField('Cost', '1.234,56');
  await press('Currency: EUR');
  await press('CHF', 'radio');
  await press('Save');

  expect((await readStoredData(services)).serviceEntries).toMatchObject([
    {
      description: 'Tyres',
      date: '2027-05-12',
      odometerKm: 52_400,
      costMinorUnits: 123_456,
      currency: 'CHF',
    },
  ]);
});

test('shows a field error for the amount "12,3,4"', async () => {
  await renderTab('Service', { serviceEntries: [buildServiceEntry()] });
  await press(/Oil change/);

  await fillField('Cost', '12,3,4');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount/);
});

test('saving an entry unchanged keeps its values', async () => {
  const entry = buildServiceEntry({ odometerKm: 80_467, costMinorUnits: 120_000 });
  const services = await renderTab('Service', {
    serviceEntries: [entry],
    settings: { distanceUnit: 'mi' },
  });

  await pressInOrder(/Oil change/, 'Save');

  expect((await readStoredData(services)).serviceEntries).toEqual([entry]);
});

test('deletes an entry', async () => {
  await renderTab('Service', { serviceEntries: [buildServiceEntry()] });

  await pressInOrder(/Oil change/, 'Delete entry', 'Delete entry');

  expect(screen.getByText('Your service log is empty')).toBeOnTheScreen();
});

test('totals each currency on its own', async () => {
  await renderTab('Service', {
    serviceEntries: [
      buildServiceEntry({ id: 'a', costMinorUnits: 8000, currency: 'CHF' }),
      buildServiceEntry({ id: 'b', costMinorUnits: 3899 }),
      buildServiceEntry({ id: 'c', costMinorUnits: 120_050 }),
    ],
  });

  expect(screen.getByText('€1,239.49 · CHF 80.00')).toBeOnTheScreen();
});

test('converts 50,000 mi to 80,467 km and back', async () => {
  await renderTab('Service', { settings: { distanceUnit: 'mi' } });
  await updateOdometer('50,000');

  await chooseDistanceUnit('Kilometres');
  expect(screen.getByText('80,467 km')).toBeOnTheScreen();

  await chooseDistanceUnit('Miles');
  expect(screen.getByText('50,000 mi')).toBeOnTheScreen();
});

test('plans the next service', async () => {
  const services = await renderTab('Service');
  await press('Plan the next service');

  await pickDate(services, 'Due on', '2027-10-14');
  await fillField('Or at', '60 000');
  await press('Save');

  expect(screen.getByText('14 Oct 2027 or 60,000 km')).toBeOnTheScreen();
});

test('dates the distance that is left', async () => {
  await renderTab('Service', DISTANCE_SEED);

  expect(screen.getByText('7,600 km left as of 22 Apr')).toBeOnTheScreen();
});

test.each([
  ['58999', 'On track'],
  ['59000', 'Due soon'],
  ['60001', 'Overdue'],
])('at %s km, a service due at 60,000 km is "%s"', async (reading, expectedState) => {
  await renderTab('Service', DISTANCE_SEED);

  await updateOdometer(reading);

  expect(getButton(/Next service/)).toHaveTextContent(new RegExp(expectedState));
});

test('"Mark as done" logs the service and sets the next one from the interval', async () => {
  const services = await renderTab('Service', {
    nextService: buildNextService({ intervalMonths: 24, intervalKm: 40_000 }),
  });
  await press('Mark as done');

  await pickDate(services, 'Date', '2027-02-06');
  await fillField('Odometer', '65,400');
  await press('Save');

  expect(screen.getByText('6 Feb 2029 or 105,400 km')).toBeOnTheScreen();
  expect(getButton(/Regular service/)).toHaveTextContent(/6 Feb · 65,400 km/);
});

test('refuses a reading below an earlier one', async () => {
  await renderTab('Service', DISTANCE_SEED);
  await press('Mark as done');

  await fillField('Odometer', '5260');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The odometer already showed 52,400 km on 22 Apr 2027.',
  );
});
