import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceService } from '../../src/services/device';
import { createFakeBilling } from '../fakeBilling';
import { createEmitter } from '../fakes/createEmitter';
import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { createFakePhotos } from '../fakes/createFakePhotos';
import { createFakeRecoveryFile } from '../fakes/createFakeRecoveryFile';
import { createFakeWidgets } from '../fakes/createFakeWidgets';
import { createMemoryDirectory, createMemoryFile } from '../fakes/memoryFiles';
import { downloadFile, pickBrowserFile } from './fileTransfer';

// localStorage holds only about 5 MB, so the preview's photos are smaller than the phone's.
const PHOTO_WIDTH_PX = 800;

// A phone needs a moment to copy a backup, during which the app shows its progress.
const COPY_DURATION_MS = 1500;

async function pickPhotoBase64() {
  const file = await pickBrowserFile('image/*');
  if (!file) return null;
  const bitmap = await createImageBitmap(file, { resizeWidth: PHOTO_WIDTH_PX });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.7).split(',')[1];
}

function InlineCalendar({ value, onChange }) {
  const handleChange = ({ target }) => target.value && onChange(target.value);
  return (
    <input
      type="date"
      value={value}
      onChange={handleChange}
      style={{ font: '18px sans-serif', padding: 16 }}
    />
  );
}

/** The Escape key stands in for Android's back button. */
function createBackButtonSubscriber() {
  const presses = createEmitter();
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && presses.emitToNewest());
  return presses.subscribe;
}

async function downloadAfterDelay(fileName, chunks) {
  await new Promise((resolve) => setTimeout(resolve, COPY_DURATION_MS));
  downloadFile(fileName, chunks);
}

const files = {
  pickDirectory: async () => createMemoryDirectory(downloadAfterDelay),
  async clearCache() {},
  async pickFile() {
    const file = await pickBrowserFile();
    return file && createMemoryFile(file.name, new Uint8Array(await file.arrayBuffer()));
  },
};

// A page cannot print to PDF bytes, so the preview downloads the HTML that the phone would print.
const sharing = {
  printToPdf: async (html) => new TextEncoder().encode(html),
  shareFile: async ({ fileName, bytes, format }) =>
    downloadFile(format === 'pdf' ? `${fileName}.html` : fileName, [bytes]),
  shareText: async (text) => downloadFile('message.txt', [text]),
};

export function createBrowserServices(billingMode) {
  return {
    billing: createFakeBilling(billingMode),
    datePicker: { InlineCalendar },
    device: {
      ...deviceService,
      subscribeToBackButton: createBackButtonSubscriber(),
      subscribeToLinks: createEmitter().subscribe,
      setAppearance() {},
      announceText() {},
      setScreenReaderFocus() {},
      playTapHaptic() {},
      playSuccessHaptic() {},
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      openUrl: async (url) => window.open(url),
    },
    files,
    notifications: createFakeNotifications(),
    photos: createFakePhotos({
      storage: AsyncStorage,
      createId: deviceService.createId,
      pickBase64: pickPhotoBase64,
      getUri: (key) => `data:image/jpeg;base64,${localStorage.getItem(key)}`,
    }),
    recoveryFile: createFakeRecoveryFile(AsyncStorage),
    sharing,
    storage: AsyncStorage,
    widgets: createFakeWidgets(),
  };
}
