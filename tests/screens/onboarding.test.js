import { screen } from '@testing-library/react-native';

import { createTestServices, failWrites } from '../support/createTestServices';
import { fillField, launchApp, press, typeAndSubmit } from '../support/renderApp';

const NAME_LABEL = 'What do you call your vehicle?';

test('requires a vehicle name', async () => {
  await launchApp(createTestServices());

  await fillField(NAME_LABEL, '   ');
  await press('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
});

test.each([
  [['de'], 'Willkommen bei Roadstow'],
  [['ja'], 'Welcome to Roadstow'],
  [['ja', 'de'], 'Willkommen bei Roadstow'],
])('starts with the device languages %j as "%s"', async (languageCodes, expectedTitle) => {
  await launchApp(createTestServices({ locale: { languageCodes } }));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('asks for the notification permission', async () => {
  const services = await launchApp(createTestServices());
  jest.spyOn(services.notifications, 'requestPermission');

  await typeAndSubmit(NAME_LABEL, 'Sunny');

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('keeps the typed name when the first write fails', async () => {
  failWrites(await launchApp(createTestServices()));

  await typeAndSubmit(NAME_LABEL, 'Sunny');
  await press('Close');

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Sunny');
});
