import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STORAGE_LOCATION_LENGTH,
} from '../domain/limits';
import { truncateText } from '../domain/text';
import { joinNotes } from './entries';

/** Splits `text` at `maxLength`, or at an earlier space if that keeps at least half of it. */
function splitOverflow(text, maxLength) {
  if (text.length <= maxLength) return { text, overflow: '' };
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  const keptText = truncateText(text, spaceIndex > maxLength / 2 ? spaceIndex : maxLength);
  return { text: keptText.trim(), overflow: text.slice(keptText.length).trim() };
}

function fitSingleLine(text, maxLength) {
  return splitOverflow(text.replace(/[\r\n\t]+/g, ' '), maxLength);
}

/** Returns `{ item, warnings }` with each text of `item` within its limit and each cut reported. */
export function fitItemToLimits(item) {
  const name = fitSingleLine(item.name, MAX_ITEM_NAME_LENGTH);
  const category = fitSingleLine(item.categoryName ?? '', MAX_CATEGORY_NAME_LENGTH);
  const location = fitSingleLine(item.storageLocation, MAX_STORAGE_LOCATION_LENGTH);
  const note = splitOverflow(
    joinNotes([name.overflow, location.overflow && item.storageLocation, item.note]),
    MAX_NOTE_LENGTH,
  );
  return {
    item: {
      ...item,
      name: name.text,
      categoryName: category.text || null,
      note: note.text,
      storageLocation: location.text,
    },
    warnings: [
      name.overflow && { code: 'nameTooLong', value: item.name },
      category.overflow && { code: 'categoryTooLong', value: item.categoryName },
      location.overflow && { code: 'storageLocationTooLong', value: item.storageLocation },
      note.overflow && { code: 'noteTooLong', value: note.overflow },
    ].filter(Boolean),
  };
}
