import { sortBy } from './collections';
import { memoizeByReference } from './memoizeByReference';
import { countStatuses } from './progress';
import { getCurrentTrips } from './trips';

export const LIST_TYPES = ['packing', 'inventory'];

export const getActiveLists = memoizeByReference((lists) => lists.filter((list) => !list.archived));

export function getArchivedLists(lists) {
  return lists.filter((list) => list.archived);
}

/** Orders active lists: nearest departure, then packing before inventory, then latest change. */
export function sortByRelevance(lists, today) {
  const latestFirst = sortBy(lists, (list) => -Date.parse(list.updatedAt));
  const packingFirst = sortBy(latestFirst, (list) => LIST_TYPES.indexOf(list.type));
  return [...new Set([...getCurrentTrips(lists, today), ...packingFirst])];
}

/** Returns the active lists with open or missing items, the most relevant first. */
export function getUnfinishedLists({ lists, itemsByListId }, today) {
  return sortByRelevance(getActiveLists(lists), today).filter((list) => {
    const { packed, total } = countStatuses(itemsByListId[list.id]);
    return packed < total;
  });
}

export function getListInProgress(data, today) {
  return getUnfinishedLists(data, today)[0] ?? getCurrentTrips(data.lists, today)[0] ?? null;
}
