import { fireEvent, screen } from '@testing-library/react-native';

import { getReminderTime } from '../support/clock';
import { emitEvent, press, pressInOrder, renderApp, typeAndSubmit } from '../support/renderApp';

async function renderDepartureCheck() {
  const services = await renderApp();
  await pressInOrder('Travel mode', 'Departure check');
  return services;
}

function countCheckedSteps() {
  return screen.queryAllByRole('checkbox', { checked: true }).length;
}

test('keeps the ticks of an unfinished check', async () => {
  await renderDepartureCheck();
  await press('Gas off', 'checkbox');

  await pressInOrder('Back', 'Departure check');

  expect(countCheckedSteps()).toBe(1);
});

test('starts unticked after it was finished', async () => {
  await renderDepartureCheck();
  for (const step of screen.getAllByRole('checkbox'))
    await emitEvent(() => fireEvent.press(step, { nativeEvent: {} }));

  await pressInOrder('Ready to roll', 'Departure check');

  expect(countCheckedSteps()).toBe(0);
});

test('starts unticked on a new day', async () => {
  const { device } = await renderDepartureCheck();
  await press('Gas off', 'checkbox');

  jest.setSystemTime(getReminderTime(1));
  await emitEvent(device.events.foreground.emit);

  expect(countCheckedSteps()).toBe(0);
});

test('adds a step', async () => {
  await renderDepartureCheck();

  await pressInOrder('Edit steps', 'Add a step');
  await typeAndSubmit('Step', 'Dog in');
  await press('Back');

  expect(screen.getAllByRole('checkbox').at(-1)).toHaveTextContent(/Dog in/);
});

test('reorders the steps', async () => {
  await renderDepartureCheck();

  await pressInOrder('Edit steps', 'Move Gas off down', 'Back');

  expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent(/Gas off/);
});

test('deletes a step', async () => {
  await renderDepartureCheck();

  await pressInOrder('Edit steps', 'Gas off', 'Delete step', 'Back');

  expect(screen.getByText('11 steps to go')).toBeOnTheScreen();
});
