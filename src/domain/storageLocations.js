import { groupBy, sortBy } from './collections';
import { getNameKey } from './text';

/** Returns `{ storageLocation, items }` for each location, regardless of case. '' is "none". */
export function groupByStorageLocation(items) {
  const exactGroups = groupBy(items, (item) => item.storageLocation).values();
  const groupsByKey = groupBy(exactGroups, ([item]) => getNameKey(item.storageLocation));
  return [...groupsByKey.values()]
    .map((groups) => groups.flat())
    .map((groupItems) => ({ storageLocation: groupItems[0].storageLocation, items: groupItems }));
}

/** Returns the storage locations in use, the most used first. */
export function getStorageLocations({ itemsByListId }) {
  const groups = groupByStorageLocation(Object.values(itemsByListId).flat());
  return sortBy(groups, (group) => -group.items.length)
    .map((group) => group.storageLocation)
    .filter(Boolean);
}
