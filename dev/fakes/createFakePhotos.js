const KEY_PREFIX = 'photos/';

/**
 * A photo service on the key-value `storage`. `pickBase64(source)` resolves to the picked JPEG, or
 * to null on cancel. Set `isCameraAllowed` to false to deny the permission.
 */
export function createFakePhotos({ storage, createId, pickBase64, getUri }) {
  const photos = {
    isCameraAllowed: true,
    getUri: (fileName) => getUri(KEY_PREFIX + fileName),
    writeBase64: (fileName, base64) => storage.setItem(KEY_PREFIX + fileName, base64),
    createThumbnailBase64: (fileName) => photos.readBase64(fileName),
    deletePhoto: (fileName) => storage.multiRemove([KEY_PREFIX + fileName]),
    recoverPendingPhoto: async () => null,

    async readBase64(fileName) {
      const base64 = await storage.getItem(KEY_PREFIX + fileName);
      if (base64 === null) throw new Error(`No photo with fileName=${fileName}`);
      return base64;
    },

    async listFileNames() {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },

    async deleteAllPhotos() {
      for (const fileName of await photos.listFileNames()) await photos.deletePhoto(fileName);
    },

    async pickPhoto(source) {
      if (source === 'camera' && !photos.isCameraAllowed) return { status: 'denied' };
      const base64 = await pickBase64(source);
      if (base64 === null) return { status: 'cancelled' };
      const fileName = `${createId()}.jpg`;
      await photos.writeBase64(fileName, base64);
      return { status: 'picked', fileName };
    },
  };
  return photos;
}
