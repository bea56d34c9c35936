import { getCatalogItems } from '../../src/catalog/templates';
import { selectLocalization } from '../../src/store/selectors';
import { addSampleVehicleRecords } from './sampleData';

export const LARGE_SIZE = { listCount: 20, itemCount: 5000, mainListItemCount: 2000 };
export const MAIN_LIST = { listId: 'main', name: 'Grand tour', type: 'packing' };

const VARIANTS = [
  'small',
  'large',
  'spare',
  'blue',
  'foldable',
  'für Gäste',
  'légère',
  'new',
  'old',
  '12 V',
];
const LOCATIONS = [
  'Rear garage',
  'Kitchen locker',
  'Wardrobe',
  'Cab',
  'Roof box',
  'Under the bed',
  '',
];
const NOTES = ['', '', '', 'Check before each trip', 'Replace in spring; the shop in Århus has it'];
const STATUSES = ['open', 'open', 'open', 'packed', 'packed', 'packed', 'missing'];

/** Returns `pickValue(values)`, driven by a Lehmer generator, so one `seed` gives one sequence. */
function createPicker(seed) {
  let state = seed;
  return function pickValue(values) {
    state = (state * 48271) % 2147483647;
    return values[state % values.length];
  };
}

/** Adds `listCount` lists with `itemCount` items, of which `MAIN_LIST` has `mainListItemCount`. */
export function addGeneratedData(store, { listCount, itemCount, mainListItemCount, seed = 1 }) {
  const pickValue = createPicker(seed);
  const catalogDrafts = getCatalogItems(selectLocalization(store.getState()).t);
  const drafts = Array.from({ length: itemCount }, (_, index) => {
    const draft = pickValue(catalogDrafts);
    return {
      ...draft,
      name: `${draft.name}, ${pickValue(VARIANTS)} #${index + 1}`,
      note: pickValue(NOTES),
      storageLocation: pickValue(LOCATIONS),
      status: pickValue(STATUSES),
    };
  });

  addSampleVehicleRecords(store);
  const otherDrafts = drafts.slice(mainListItemCount);
  for (let number = 1; number < listCount; number += 1) {
    store.actions.createList({
      listId: `list-${number}`,
      name: `List ${number}`,
      type: number % 4 === 1 ? 'inventory' : 'packing',
      drafts: otherDrafts.filter((draft, index) => index % (listCount - 1) === number - 1),
    });
  }
  store.actions.createList({ ...MAIN_LIST, drafts: drafts.slice(0, mainListItemCount) });
}
