import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createCacheFile } from '../../src/services/fileSystem';
import { photoService } from '../../src/services/photos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes every picker return an image of `size`. Returns the picker's file and the native context. */
function mockPickedImage(size = { width: 4000, height: 3000 }) {
  const pickedFile = createCacheFile('picked.heic');
  const result = { canceled: false, assets: [{ uri: pickedFile.uri }] };
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async ({ format }) => createCacheFile(`encoded.${format}`),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { pickedFile, context };
}

beforeEach(() => photoService.deleteAllPhotos());

test('stores a picked photo under a new JPEG name', async () => {
  mockPickedImage();

  expect(await photoService.pickPhoto('library')).toEqual({
    status: 'picked',
    fileName: 'uuid.jpg',
  });
  expect(new File(photoService.getUri('uuid.jpg')).exists).toBe(true);
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])('resizes %j with the calls %j', async (size, expectedCalls) => {
  const { context } = mockPickedImage(size);

  await photoService.pickPhoto('library');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test("leaves neither the picker's copy nor a native context behind", async () => {
  const { pickedFile, context } = mockPickedImage();

  await photoService.pickPhoto('library');

  expect(pickedFile.exists).toBe(false);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoService.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('recovers the photo of a destroyed activity', async () => {
  mockPickedImage();

  await photoService.recoverPendingPhoto();

  expect(await photoService.listFileNames()).toEqual(['uuid.jpg']);
});

test('reads back the bytes that it wrote', async () => {
  await photoService.writeBase64('restored.jpg', '/9j/AAEC');

  expect(await photoService.readBase64('restored.jpg')).toBe('/9j/AAEC');
});
