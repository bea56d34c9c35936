import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createEmitter } from '../../dev/fakes/createEmitter';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { createFakePhotos } from '../../dev/fakes/createFakePhotos';
import { createFakeRecoveryFile } from '../../dev/fakes/createFakeRecoveryFile';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createFakeWidgets } from '../../dev/fakes/createFakeWidgets';
import { createMemoryDirectory, createMemoryFile } from '../../dev/fakes/memoryFiles';

export const PHOTO_BASE64 = '/9j/4AAQSkZJRgAB';

function createFakeDevice(locale) {
  const events = {
    foreground: createEmitter(),
    background: createEmitter(),
    backButton: createEmitter(),
    link: createEmitter(),
  };
  const device = {
    events,
    isScreenKeptAwake: false,
    createId: randomUUID,
    getLocale: () => ({
      languageCodes: ['en'],
      regionCode: 'GB',
      currencyCode: 'EUR',
      distanceUnit: 'km',
      ...locale,
    }),
    subscribeToForeground: events.foreground.subscribe,
    subscribeToBackground: events.background.subscribe,
    subscribeToBackButton: events.backButton.subscribe,
    subscribeToLinks: events.link.subscribe,
    setAppearance: jest.fn(),
    announceText: jest.fn(),
    setScreenReaderFocus() {},
    playTapHaptic: jest.fn(),
    playSuccessHaptic: jest.fn(),
    openSettings: jest.fn(),
    openUrl: jest.fn(),

    keepScreenAwake() {
      device.isScreenKeptAwake = true;
      return () => {
        device.isScreenKeptAwake = false;
      };
    },
  };
  return device;
}

/** `writtenFiles` holds what was written to a picked directory; the picker returns the newest. */
function createFakeFiles() {
  const writtenFiles = [];
  const addFile = (name, chunks) =>
    writtenFiles.push(createMemoryFile(name, new Uint8Array(Buffer.concat(chunks))));
  return {
    writtenFiles,
    addFile: (name, content) => addFile(name, [Buffer.from(content)]),
    pickFile: async () => writtenFiles.at(-1) ?? null,
    pickDirectory: async () => createMemoryDirectory(addFile),
    clearCache: jest.fn(),
  };
}

/** In-memory services. `fileStorage` stands in for the file system, apart from AsyncStorage. */
export function createTestServices({
  billing,
  locale,
  storage = createFakeStorage(),
  fileStorage = createFakeStorage(),
} = {}) {
  return {
    billing: createFakeBilling(billing),
    datePicker: { openDialog: jest.fn() },
    device: createFakeDevice(locale),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos({
      storage: fileStorage,
      createId: randomUUID,
      pickBase64: async () => PHOTO_BASE64,
      getUri: (key) => `file:///container/${key}`,
    }),
    recoveryFile: createFakeRecoveryFile(fileStorage),
    sharing: {
      printToPdf: jest.fn(async (html) => new TextEncoder().encode(html)),
      shareFile: jest.fn(),
      shareText: jest.fn(),
    },
    storage,
    widgets: createFakeWidgets(),
  };
}

export function getScheduledDates({ notifications }) {
  return [...notifications.reminders.values()]
    .map((reminder) => reminder.date)
    .sort((first, second) => first - second);
}

export function getSharedFile({ sharing }) {
  return sharing.shareFile.mock.lastCall[0];
}

export function failWrites(services) {
  return jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
}
