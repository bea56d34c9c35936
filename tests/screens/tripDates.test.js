import { screen } from '@testing-library/react-native';

import { getDateFromToday } from '../support/clock';
import {
  getButton,
  openTab,
  pickDate,
  press,
  pressInOrder,
  renderApp,
  renderListDetail,
  renderTab,
} from '../support/renderApp';
import { buildDocument, buildList } from '../support/seedData';

const TRIP = buildList({
  items: ['Kettle'],
  departureDate: getDateFromToday(42),
  returnDate: getDateFromToday(63),
});
const PASSPORT = buildDocument({ title: 'Passport', type: 'other', expiresInDays: 53 });

test('counts down to the departure', async () => {
  const services = await renderListDetail(['Kettle']);
  await pressInOrder('List menu', 'Trip dates');

  await pickDate(services, 'Departure', getDateFromToday(3));
  await pressInOrder('Save', 'Back');
  await openTab('Cockpit');

  expect(screen.getByText('Departure in 3 days')).toBeOnTheScreen();
});

test('refuses a return before the departure', async () => {
  const services = await renderListDetail([]);
  await pressInOrder('List menu', 'Trip dates');

  await pickDate(services, 'Departure', getDateFromToday(3));
  await pickDate(services, 'Return', getDateFromToday(2));
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The return cannot be before the departure.');
});

test('the Cockpit warns about a passport that expires on day 12 of a trip six weeks away', async () => {
  await renderApp({ lists: [TRIP], documents: [PASSPORT] });

  expect(getButton(/Due before you are back/)).toHaveTextContent(/Passport \(4 Jul\)/);
});

test('the list warns about that passport too', async () => {
  await renderTab('Lists', { lists: [TRIP], documents: [PASSPORT] });

  await press(/Trip/);

  expect(getButton(/Due before you are back/)).toHaveTextContent(/Passport/);
});

test('does not warn about a document that is valid through the return date', async () => {
  await renderApp({ lists: [TRIP], documents: [buildDocument({ expiresInDays: 63 })] });

  expect(screen.queryByText('Due before you are back')).toBeNull();
});
