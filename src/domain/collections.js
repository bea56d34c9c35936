/** Returns a Map from each `getKey(value)` to its values, both in order of appearance. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function sumBy(values, getNumber) {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/** Returns a copy in ascending order of `getKey`, which gives a number or an ISO date string. */
export function sortBy(values, getKey) {
  return [...values].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

export function updateById(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function upsertById(records, record) {
  return findById(records, record.id)
    ? updateById(records, record.id, record)
    : [...records, record];
}

export function insertAt(values, index, value) {
  return [...values.slice(0, index), value, ...values.slice(index)];
}

/** Moves the record with `id` by `offset` positions. */
export function moveById(records, id, offset) {
  const index = records.findIndex((record) => record.id === id);
  if (index === -1) return records;
  return insertAt(removeById(records, id), Math.max(0, index + offset), records[index]);
}

/** Removes `value` if `values` holds it, and appends it otherwise. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
