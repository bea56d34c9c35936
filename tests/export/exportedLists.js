import { countStatuses } from '../../src/domain/progress';

export function buildExportedItem(name, fields) {
  return {
    name,
    quantity: 1,
    status: 'open',
    note: '',
    storageLocation: '',
    weightGrams: null,
    photoFileName: null,
    ...fields,
  };
}

export function buildGroup(categoryName, items) {
  return { category: categoryName === null ? null : { name: categoryName, icon: null }, items };
}

export function buildExportedList(groups, name = 'Summer') {
  return { name, counts: countStatuses(groups.flatMap(({ items }) => items)), groups };
}

export function buildSingleItemList(itemName, fields) {
  return buildExportedList([buildGroup(null, [buildExportedItem(itemName, fields)])]);
}

/** Returns a list with two categories and one uncategorised item. */
export function buildGroupedList(name) {
  const plates = buildExportedItem('Plates', { quantity: 4, status: 'packed' });
  const kettle = buildExportedItem('Kettle', { status: 'missing', note: 'Folding one' });
  const groups = [
    buildGroup('Kitchen', [plates, kettle]),
    buildGroup('Outside', [buildExportedItem('Chairs', { quantity: 2 })]),
    buildGroup(null, [buildExportedItem('Torch')]),
  ];
  return buildExportedList(groups, name);
}

/** Returns the items that importing an export of `exportedLists` must give. */
export function listExpectedItems(exportedLists) {
  return exportedLists
    .flatMap(({ groups }) => groups)
    .flatMap(({ category, items }) =>
      items.map(({ photoFileName, ...item }) => ({
        ...item,
        categoryName: category?.name ?? null,
      })),
    );
}
