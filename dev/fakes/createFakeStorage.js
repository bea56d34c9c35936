// Android cannot read back a row of this size.
const MAX_READABLE_LENGTH = 2_000_000;

/** The part of AsyncStorage that the app uses, on the Map `values`. */
export function createFakeStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),

    async setItem(key, value) {
      values.set(key, value);
    },

    async getItem(key) {
      if (values.get(key)?.length > MAX_READABLE_LENGTH)
        throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
  };
}
