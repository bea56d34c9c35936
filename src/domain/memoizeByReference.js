/** Caches `compute(record)` by object identity. Records are immutable, so an entry is never stale. */
export function memoizeByReference(compute) {
  const cache = new WeakMap();
  return (record) => {
    let result = cache.get(record);
    if (result === undefined) {
      result = compute(record);
      cache.set(record, result);
    }
    return result;
  };
}
