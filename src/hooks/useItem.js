import { findItem } from '../domain/itemLookup';
import { useSelector } from './useAppStore';

/** Subscribes to one item. Returns undefined once it is deleted. */
export function useItem(listId, itemId) {
  return useSelector((state) => findItem(state.data, listId, itemId));
}
