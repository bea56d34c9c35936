import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { emitEvent, getTab, launchApp, press, renderApp, renderTab } from '../support/renderApp';
import {
  buildDocument,
  buildList,
  buildNextService,
  createSeededServices,
} from '../support/seedData';

const SEED = {
  billing: 'premium',
  lists: [buildList({ items: ['Kettle'] })],
  documents: [buildDocument()],
  nextService: buildNextService(),
};

test('a reminder tap opens its document', async () => {
  const { notifications } = await renderApp(SEED);

  await emitEvent(() => notifications.tapReminder('insurance:14'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Insurance');
});

test('a reminder tap opens its document from a cold start', async () => {
  const services = await createSeededServices(SEED);
  services.notifications.launchUrl = 'roadstow://documents/insurance';

  await launchApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Insurance');
});

test('a service reminder opens the Service tab', async () => {
  const { notifications } = await renderApp(SEED);

  await emitEvent(() => notifications.tapReminder('service:30'));

  expect(getTab('Service')).toBeSelected();
});

test.each([
  ['roadstow://lists/open', 'Open items'],
  ['roadstow://lists/missing', 'Missing items'],
  ['roadstow://documents', 'All 1'],
])('the link %s opens the view "%s", also from another screen', async (url, expectedFilter) => {
  const { device } = await renderApp(SEED);
  await press('Travel mode');

  await emitEvent(() => device.events.link.emit(url));

  expect(screen.getByRole('radio', { name: expectedFilter })).toBeChecked();
});

test.each(['roadstow://documents/deleted', 'roadstow://unknown', 'nonsense'])(
  'the link %s opens the Cockpit',
  async (url) => {
    const { device } = await renderTab('Settings', SEED);

    await emitEvent(() => device.events.link.emit(url));

    expect(getTab('Cockpit')).toBeSelected();
  },
);

test('a link leaves a fresh install on onboarding', async () => {
  const { device } = await launchApp(createTestServices());

  await emitEvent(() => device.events.link.emit('roadstow://lists/open'));

  expect(screen.getByText('Welcome to Roadstow')).toBeOnTheScreen();
});
