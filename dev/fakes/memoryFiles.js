/** Returns what `files.pickFile()` resolves to, for the Uint8Array `bytes`. */
export function createMemoryFile(name, bytes) {
  return {
    name,
    size: bytes.length,
    readAllBytes: async () => bytes,
    deleteCopy() {},

    readChunks(read) {
      let offset = 0;
      return read(async (length) => {
        offset += length;
        return bytes.subarray(offset - length, offset);
      });
    },
  };
}

/** Returns what `files.pickDirectory()` resolves to. `onFile(name, chunks)` receives each whole file. */
export function createMemoryDirectory(onFile) {
  return {
    async writeFile(fileName, write) {
      const chunks = [];
      await write((bytes) => chunks.push(bytes));
      await onFile(fileName, chunks);
    },
  };
}
