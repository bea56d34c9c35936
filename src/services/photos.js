import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createCacheFile, deleteIfExists } from './fileSystem';

const PHOTO_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 180;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

// The iOS container path changes with each update, so a path is never stored.
function getPhotoDirectory() {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName) {
  return new File(getPhotoDirectory(), fileName);
}

/** A photo is written elsewhere and then moved, so a file in the photo directory is complete. */
async function moveToPhotoDirectory(file, fileName) {
  getPhotoDirectory().create({ idempotent: true });
  await file.move(getPhotoFile(fileName), { overwrite: true });
}

/** Encoding converts HEIC and drops the GPS data. `resize` would enlarge a small image. */
async function encodeJpeg(uri, { maxEdgePx, base64 }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const longSide = image.width >= image.height ? 'width' : 'height';
    if (image[longSide] > maxEdgePx) {
      const originalImage = image;
      image = await context.resize({ [longSide]: maxEdgePx }).renderAsync();
      originalImage.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    image?.release();
    context.release();
  }
}

async function importAsset({ uri }) {
  try {
    const jpeg = await encodeJpeg(uri, { maxEdgePx: PHOTO_EDGE_PX, base64: false });
    const fileName = `${randomUUID()}.jpg`;
    await moveToPhotoDirectory(new File(jpeg.uri), fileName);
    return fileName;
  } finally {
    deleteIfExists(new File(uri));
  }
}

/**
 * `source` is 'camera' or 'library'. Resolves to `{ status, fileName }`, where `status` is
 * 'picked', 'cancelled' or 'denied'. The system's library picker needs no permission.
 */
async function pickPhoto(source) {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
  return canceled
    ? { status: 'cancelled' }
    : { status: 'picked', fileName: await importAsset(assets[0]) };
}

export const photoService = {
  pickPhoto,
  getUri: (fileName) => getPhotoFile(fileName).uri,
  readBase64: (fileName) => getPhotoFile(fileName).base64(),
  deletePhoto: async (fileName) => deleteIfExists(getPhotoFile(fileName)),
  deleteAllPhotos: async () => deleteIfExists(getPhotoDirectory()),

  /** Resolves to the file name of a photo taken while Android had destroyed the activity, or null. */
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result?.assets ? importAsset(result.assets[0]) : null;
  },

  async listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async writeBase64(fileName, base64) {
    const file = createCacheFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await moveToPhotoDirectory(file, fileName);
  },

  async createThumbnailBase64(fileName) {
    const jpeg = await encodeJpeg(getPhotoFile(fileName).uri, {
      maxEdgePx: THUMBNAIL_EDGE_PX,
      base64: true,
    });
    deleteIfExists(new File(jpeg.uri));
    return jpeg.base64;
  },
};
