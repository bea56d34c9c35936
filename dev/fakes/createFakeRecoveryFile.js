const KEY = 'recovery.json';

export function createFakeRecoveryFile(storage) {
  return {
    writeText: (text) => storage.setItem(KEY, text),
    deleteFile: () => storage.multiRemove([KEY]),

    async readText() {
      const text = await storage.getItem(KEY);
      if (text === null) throw new Error(`${KEY} does not exist`);
      return text;
    },
  };
}
