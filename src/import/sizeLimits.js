import { MAX_IMPORT_BYTES, MAX_ITEMS_PER_LIST } from '../domain/limits';
import { ImportError } from './ImportError';

// Leaves room for a heading and a remark beside every item of a full list.
const MAX_ROW_COUNT = 3 * MAX_ITEMS_PER_LIST;
const MAX_COLUMN_COUNT = 200;
// A full list with the longest notes unpacks to about half of this.
const MAX_UNPACKED_BYTES = 12_000_000;

function createLimitAssertion(maximum, code, details) {
  return (count) => {
    if (count > maximum) throw new ImportError(code, details);
  };
}

const ITEM_LIMIT = { maxItemCount: MAX_ITEMS_PER_LIST };

export const assertInputSize = createLimitAssertion(MAX_IMPORT_BYTES, 'fileTooLarge');
export const assertUnpackedSize = createLimitAssertion(MAX_UNPACKED_BYTES, 'tableTooLarge');
export const assertColumnCount = createLimitAssertion(MAX_COLUMN_COUNT, 'tableTooLarge');
export const assertRowCount = createLimitAssertion(MAX_ROW_COUNT, 'tooManyItems', ITEM_LIMIT);
export const assertItemCount = createLimitAssertion(MAX_ITEMS_PER_LIST, 'tooManyItems', ITEM_LIMIT);
