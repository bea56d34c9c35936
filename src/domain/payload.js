import { findById, sortBy, sumBy } from './collections';
import { getBaseItems } from './itemLookup';
import { getActiveLists, sortByRelevance } from './lists';
import { memoizeByReference } from './memoizeByReference';
import { groupByStorageLocation } from './storageLocations';
import { GRAMS_PER_KILOGRAM } from './weight';

const HEAVIEST_ITEM_COUNT = 5;

export function getTotalGrams({ weightGrams, quantity }) {
  return (weightGrams ?? 0) * quantity;
}

/** Adds up `items` whatever their status, as if everything were loaded. */
export const weighItems = memoizeByReference((items) => {
  let grams = 0;
  let unweighedCount = 0;
  for (const { weightGrams, quantity } of items) {
    if (weightGrams === null) unweighedCount += 1;
    else grams += weightGrams * quantity;
  }
  return { grams, unweighedCount };
});

export function getPackingLists(lists) {
  return getActiveLists(lists).filter((list) => list.type === 'packing');
}

/**
 * Returns every active inventory list and one packing list: `preferredListId`, else the one chosen
 * on the Payload screen, else the most relevant one.
 */
export function getLoadedLists({ lists, payload }, { preferredListId, today }) {
  const packingLists = getPackingLists(lists);
  const packingList =
    findById(packingLists, preferredListId) ??
    findById(packingLists, payload.packingListId) ??
    sortByRelevance(packingLists, today)[0];
  const inventoryLists = getActiveLists(lists).filter((list) => list.type === 'inventory');
  return packingList ? [...inventoryLists, packingList] : inventoryLists;
}

export function hasVehicleWeights({ maxWeightKg, readyWeightKg }) {
  return maxWeightKg !== null && readyWeightKg !== null;
}

/** Returns the weights with `loadedLists` on board. Requires `hasVehicleWeights`. */
export function estimatePayload({ vehicle, payload, itemsByListId }, loadedLists) {
  const listWeights = loadedLists.map((list) => weighItems(getBaseItems(itemsByListId[list.id])));
  const { passengerGrams, waterGrams, gasGrams, extras } = payload;
  const supplyGrams = waterGrams + gasGrams + sumBy(extras, (extra) => extra.weightGrams);
  const itemGrams = sumBy(listWeights, (weight) => weight.grams);
  // Rounding up to whole kilograms errs on the safe side and makes the figures on screen add up.
  const loadKg = Math.ceil((passengerGrams + supplyGrams + itemGrams) / GRAMS_PER_KILOGRAM);
  const loadGrams = loadKg * GRAMS_PER_KILOGRAM;
  const vehicleGrams = vehicle.readyWeightKg * GRAMS_PER_KILOGRAM;
  const maxGrams = vehicle.maxWeightKg * GRAMS_PER_KILOGRAM;
  return {
    vehicleGrams,
    passengerGrams,
    supplyGrams,
    itemGrams,
    loadGrams,
    maxGrams,
    remainingGrams: maxGrams - vehicleGrams - loadGrams,
    unweighedCount: sumBy(listWeights, (weight) => weight.unweighedCount),
  };
}

/** Returns `{ storageLocation, grams }` for each location that holds weight, heaviest first. */
export function weighStorageLocations(items) {
  const weights = groupByStorageLocation(items).map((group) => ({
    storageLocation: group.storageLocation,
    grams: weighItems(group.items).grams,
  }));
  return sortBy(weights, ({ grams }) => -grams).filter(({ grams }) => grams > 0);
}

export function getHeaviestItems(items) {
  // A typed array sorts natively, which finds the cut-off without a comparator call per item.
  const minGrams = Float64Array.from(items, getTotalGrams).sort().at(-HEAVIEST_ITEM_COUNT) ?? 0;
  const candidates = items.filter((item) => getTotalGrams(item) >= Math.max(1, minGrams));
  return sortBy(candidates, (item) => -getTotalGrams(item)).slice(0, HEAVIEST_ITEM_COUNT);
}
