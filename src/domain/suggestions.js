import { groupByCategory } from './grouping';
import { getActiveLists } from './lists';
import { memoizeByReference } from './memoizeByReference';
import { searchItems } from './search';
import { getNameKey } from './text';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTIONS = 6;

function getListDrafts(data, list) {
  const groups = groupByCategory(data.itemsByListId[list.id], data.categoriesByListId[list.id]);
  return groups.flatMap(({ category, items }) =>
    items.map(({ name, storageLocation, weightGrams }) => ({
      name,
      storageLocation,
      weightGrams,
      categoryName: category?.name,
      categoryIcon: category?.icon,
    })),
  );
}

/**
 * Returns what quick add may suggest for the list `listId`: each name once, from the other active
 * lists and then from `catalogDrafts`. Only `name` is searched; `draft` is what gets added.
 */
export function buildSuggestionIndex({ data, listId, catalogDrafts }) {
  const otherLists = getActiveLists(data.lists).filter((list) => list.id !== listId);
  const entries = new Map();
  for (const draft of [
    ...otherLists.flatMap((list) => getListDrafts(data, list)),
    ...catalogDrafts,
  ]) {
    const nameKey = getNameKey(draft.name);
    if (!entries.has(nameKey)) entries.set(nameKey, { name: draft.name, nameKey, draft });
  }
  return [...entries.values()];
}

/** Returns drafts that match `query` and are not in `usedNameKeys`, prefix matches first. */
export function findSuggestions({ index, query, usedNameKeys }) {
  const queryKey = getNameKey(query);
  if (queryKey.length < MIN_QUERY_LENGTH) return [];
  const matches = searchItems(index, query).filter(({ nameKey }) => !usedNameKeys.has(nameKey));
  const prefixMatches = matches.filter(({ nameKey }) => nameKey.startsWith(queryKey));
  const rankedMatches = new Set([
    ...prefixMatches.slice(0, MAX_SUGGESTIONS),
    ...matches.slice(0, MAX_SUGGESTIONS),
  ]);
  return [...rankedMatches].slice(0, MAX_SUGGESTIONS).map(({ draft }) => draft);
}

const getItemNameKey = memoizeByReference((item) => getNameKey(item.name));

export const getNameKeys = memoizeByReference(
  (items) => new Set(items.map((item) => getItemNameKey(item))),
);
