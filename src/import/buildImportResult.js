import { truncateText } from '../domain/text';
import { fitItemToLimits } from './fitItemToLimits';
import { ImportError } from './ImportError';
import { assertItemCount } from './sizeLimits';
import { readTables } from './table/readTables';

const MAX_WARNING_VALUE_LENGTH = 300;

function abbreviateValue(value) {
  return value.length > MAX_WARNING_VALUE_LENGTH
    ? `${truncateText(value, MAX_WARNING_VALUE_LENGTH)}…`
    : value;
}

/** Turns a reader's `blocks` (see entries.js) into `{ items, warnings, columns }`. */
export function buildImportResult(blocks, columnFields) {
  const { entries, columns } = readTables(blocks, columnFields);
  const items = [];
  const warnings = [];
  for (const entry of entries) {
    const { rowNumber, sheetName = null } = entry;
    const fitted = entry.item ? fitItemToLimits(entry.item) : { item: null, warnings: [] };
    const itemIndex = fitted.item ? items.length : null;
    if (fitted.item) items.push(fitted.item);
    assertItemCount(items.length);
    for (const { code, value } of [...entry.warnings, ...fitted.warnings]) {
      warnings.push({ code, rowNumber, sheetName, itemIndex, value: abbreviateValue(value) });
    }
  }
  // A column assignment without items is no error: the preview stays open to correct it.
  if (items.length === 0 && !columnFields) throw new ImportError('noItems');
  return { items, warnings, columns };
}
