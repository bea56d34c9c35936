import { getBaseItems } from './itemLookup';
import { memoizeByReference } from './memoizeByReference';

const getItemPhotoFileNames = memoizeByReference((items) =>
  items.map((item) => item.photoFileName).filter(Boolean),
);

/** Returns the Set of photo file names that any record of `data` refers to. */
export const getPhotoFileNames = memoizeByReference(
  ({ itemsByListId, documents }) =>
    new Set([
      ...Object.values(itemsByListId).flatMap((items) =>
        getItemPhotoFileNames(getBaseItems(items)),
      ),
      ...documents.flatMap((document) => document.photoFileNames),
    ]),
);

/** Returns `data` without its references to photos that are not in the Set `fileNames`. */
export function removeMissingPhotos(data, fileNames) {
  const updateItem = (item) =>
    item.photoFileName && !fileNames.has(item.photoFileName)
      ? { ...item, photoFileName: null }
      : item;
  return {
    ...data,
    itemsByListId: Object.fromEntries(
      Object.entries(data.itemsByListId).map(([listId, items]) => [listId, items.map(updateItem)]),
    ),
    documents: data.documents.map((document) => ({
      ...document,
      photoFileNames: document.photoFileNames.filter((fileName) => fileNames.has(fileName)),
    })),
  };
}
