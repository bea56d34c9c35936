import { findLabelKind } from './vocabulary';

// Each reader returns a list of blocks, and a block is one of:
// - an entry, `{ rowNumber, sheetName?, item, warnings }`, where `item` is null for a skipped row
//   and is not yet cut to the length limits;
// - a table, `{ rows, categoryName, sheetName?, hasHeader? }`, where a row is
//   `{ rowNumber, cells }` with trimmed strings of which at least one is not empty.

export function createWarningEntry(rowNumber, code, value) {
  return { rowNumber, item: null, warnings: [{ code, value }] };
}

export function joinNotes(notes) {
  return notes.filter(Boolean).join('\n');
}

/** Returns the category that `heading` names: null for "Uncategorised" or "Packing list". */
export function getCategoryName(heading) {
  return heading === '' || findLabelKind(heading) === 'noCategory' ? null : heading;
}
