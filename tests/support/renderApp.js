import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import App from '../../App';
import { installFakeClock, SETTLE_MS } from './clock';
import { buildList, createSeededServices } from './seedData';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const SCREEN_READER_PRESS = { nativeEvent: {} };

installFakeClock();

const user = userEvent.setup();

/** Runs `action` and then lets `durationMs` of fake time pass. */
export function advanceTime(durationMs = SETTLE_MS, action = () => {}) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Runs `action`, which stands for an event from the device, and lets the app react. */
export function emitEvent(action) {
  return advanceTime(SETTLE_MS, action);
}

export async function launchApp(services) {
  await renderAsync(<App services={services} />);
  await advanceTime();
  return services;
}

export async function restartApp(services) {
  await screen.unmountAsync();
  await launchApp(services);
}

/** Launches the app on the records in `seed` (see `createSeededServices`). Returns the services. */
export async function renderApp(seed) {
  return launchApp(await createSeededServices(seed));
}

export async function renderTab(tabName, seed) {
  const services = await renderApp(seed);
  await openTab(tabName);
  return services;
}

/** Opens the list "Trip", which holds `items`. */
export async function renderListDetail(items, { lists = [], ...seed } = {}) {
  const services = await renderTab('Lists', { ...seed, lists: [...lists, buildList({ items })] });
  await press(/Trip/);
  return services;
}

export async function press(name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses two buttons at one position in quick succession, as a double tap does. */
export async function doubleTapThrough(firstName, secondName) {
  await user.press(getButton(firstName));
  await advanceTime(0);
  await press(secondName);
}

/** Presses twice before the app can render. Without a position, each handler must guard itself. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  await emitEvent(() => {
    fireEvent.press(button, SCREEN_READER_PRESS);
    fireEvent.press(button, SCREEN_READER_PRESS);
  });
  await advanceTime();
}

export async function pressInOrder(...names) {
  for (const name of names) await press(name);
}

export async function fillField(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function typeAndSubmit(label, text) {
  await user.type(screen.getByLabelText(label), text, { submitEditing: true, skipBlur: true });
  await advanceTime();
}

export async function pickDate(services, label, calendarDate) {
  services.datePicker.openDialog.mockResolvedValueOnce(calendarDate);
  await press(new RegExp(`^${label}: `));
}

/** Chooses `value` in the platform's picker: the wheel in a sheet on iOS, the dialog on Android. */
export async function pickOption(label, value) {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label}: `));
  await emitEvent(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
  if (Platform.OS === 'ios') await press('Done');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

// A virtualized list recycles its rows, so only their offsets give the order on screen.
function getTopOffset(element) {
  return element
    ? (StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent))
    : 0;
}

/** Returns the labels of the status chips, such as "Kettle: Open", in screen order. */
export function getStatusLabels() {
  return screen
    .queryAllByLabelText(/: (Open|Packed|Missing)$/)
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map((chip) => chip.props.accessibilityLabel);
}

/** Returns the plain texts that match `pattern`, in screen order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((text) => text.props.children);
}

export function getTab(name) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function openTab(name) {
  return press(name, TAB_ROLE);
}
