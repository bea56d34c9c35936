import '../widgets/widgetHost';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { recoveryFileService } from '../../src/services/recoveryFile';
import { NOW } from '../support/clock';
import { advanceTime, getButton, openTab, press, typeAndSubmit } from '../support/renderApp';
import { buildDocument, createSeededServices } from '../support/seedData';
import { scheduleNativeNotification } from './nativeNotificationModules';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// jest-expo mocks the native module by which the app recognizes Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Each of these fails the tests if start-up evaluates it.
function mockFailOnLoad() {
  throw new Error('This module must load on first use, not at start-up');
}
jest.mock('papaparse', () => mockFailOnLoad());
jest.mock('xlsx/dist/xlsx.mini.min', () => mockFailOnLoad());
jest.mock('../../src/i18n/locales/fi.json', () => mockFailOnLoad());

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

async function launchProductionApp() {
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRootComponent();
  await renderAsync(<Root />);
  await advanceTime();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await recoveryFileService.deleteFile();
});

async function completeOnboarding() {
  await launchProductionApp();
  await typeAndSubmit('What do you call your vehicle?', 'Sunny');
}

test('keeps the vehicle across a restart on the device services', async () => {
  await completeOnboarding();
  await screen.unmountAsync();

  await launchProductionApp();

  expect(screen.getByRole('heading', { name: 'Sunny' })).toBeOnTheScreen();
});

test('reports the store as unavailable without the billing module', async () => {
  await completeOnboarding();

  await openTab('Settings');
  await press(/Free version/);

  expect(getButton('Load prices again')).toBeOnTheScreen();
});

test('passes reminders to the native scheduler on a cached entitlement', async () => {
  await createSeededServices({ storage: AsyncStorage, documents: [buildDocument()] });
  await AsyncStorage.setItem(
    'entitlement',
    JSON.stringify({ isPremium: true, isTrial: false, expiresAt: NOW, lastCheckedAt: NOW }),
  );

  await launchProductionApp();

  expect(scheduleNativeNotification).toHaveBeenCalledWith(
    'insurance:14',
    expect.objectContaining({ title: 'Insurance' }),
    expect.objectContaining({ type: Platform.select({ ios: 'calendar', android: 'date' }) }),
  );
});
