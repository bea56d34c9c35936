import { createWarningEntry, getCategoryName, joinNotes } from '../entries';
import { removeTrailingColon } from '../headingText';
import { parseItemText, splitListMarker } from '../itemText';
import { findLabelKind, findStatus } from '../vocabulary';
import { joinCells } from './cells';
import { readQuantityCell, readStatusCell, readWeightCell } from './cellValues';
import { isTotalWeightHeader } from './header';
import { findHeadingRows, isSheetTitle } from './headingRows';
import { resolveWeightUnit } from './weightUnits';

const FIELDS = ['name', 'categoryName', 'quantity', 'status', 'storageLocation', 'weightGrams'];

/** Returns the text of each field. Every further column of a field goes to the note. */
function getFieldTexts({ cells }, fields) {
  const isNote = (field, index) => field === 'note' || (field && fields.indexOf(field) < index);
  const texts = { note: joinNotes(cells.filter((cell, index) => isNote(fields[index], index))) };
  for (const field of FIELDS) texts[field] = cells[fields.indexOf(field)] ?? '';
  return texts;
}

/** A name cell is read like a line of a list, except for what the row's other cells state. */
function readNameCell({ name, status, quantity, weightGrams }) {
  const marker = status ? { text: name, status: null } : splitListMarker(name);
  const text = marker.text || name;
  const parsedText = quantity ? null : parseItemText(text);
  const isVerbatim = !parsedText || (weightGrams !== '' && parsedText.weightGrams !== null);
  const values = isVerbatim ? { name: text, quantity: 1, weightGrams: null } : parsedText;
  return { ...values, status: marker.status ?? 'open' };
}

function readItem(texts, { categoryName, tickedStatus, weightUnit, hasTotalWeights }) {
  const nameCell = readNameCell(texts);
  const quantity = readQuantityCell(texts.quantity);
  const status = readStatusCell(texts.status, tickedStatus);
  const weight = readWeightCell(texts.weightGrams, weightUnit);
  const pieceCount = quantity.value ?? nameCell.quantity;
  const pieceGrams = weight.value && Math.round(weight.value / (hasTotalWeights ? pieceCount : 1));
  return {
    item: {
      name: nameCell.name,
      categoryName,
      quantity: pieceCount,
      status: status.value ?? nameCell.status,
      note: joinNotes([nameCell.note, texts.note, quantity.note, status.note, weight.note]),
      storageLocation: texts.storageLocation,
      weightGrams: pieceGrams ?? nameCell.weightGrams,
    },
    warnings: [quantity.warning, status.warning, weight.warning].filter(Boolean),
  };
}

function readRow(row, texts, context) {
  if (!texts.name) {
    // Spreadsheet templates fill their unused rows with unticked boxes and zero sums.
    const isUnused = row.cells.every((cell) => cell === '' || findStatus(cell) === 'open');
    return isUnused ? [] : [createWarningEntry(row.rowNumber, 'missingName', joinCells(row))];
  }
  if (!texts.status && findLabelKind(texts.name) === 'total') {
    return [createWarningEntry(row.rowNumber, 'skippedText', joinCells(row))];
  }
  return [{ rowNumber: row.rowNumber, ...readItem(texts, context) }];
}

/** Returns the entries of `table`, which has at most one name column. */
export function readRows(table) {
  const { rows, headers, fields } = table;
  const headingRows = findHeadingRows(table);
  const hasTitle = isSheetTitle(table, headingRows);
  const { getUnit, assumption } = resolveWeightUnit(table);
  const statusHeader = headers[fields.indexOf('status')] ?? '';
  const tickedStatus = findStatus(statusHeader) === 'missing' ? 'missing' : 'packed';
  const hasTotalWeights = isTotalWeightHeader(headers[fields.indexOf('weightGrams')] ?? '');
  const startsCategory = (row) => headingRows.has(row) || row.cells[fields.indexOf('categoryName')];
  let { categoryName } = table;
  const entries = rows.flatMap((row, index) => {
    if (row.cells.every((cell, columnIndex) => cell === headers[columnIndex])) return [];
    if (headingRows.has(row)) {
      if (hasTitle) return [createWarningEntry(row.rowNumber, 'skippedText', joinCells(row))];
      categoryName = getCategoryName(removeTrailingColon(joinCells(row)));
      const isEmpty = index === rows.length - 1 || startsCategory(rows[index + 1]);
      return isEmpty ? [createWarningEntry(row.rowNumber, 'emptyCategory', joinCells(row))] : [];
    }
    const texts = getFieldTexts(row, fields);
    if (texts.categoryName) categoryName = getCategoryName(texts.categoryName);
    return readRow(row, texts, {
      categoryName,
      tickedStatus,
      hasTotalWeights,
      weightUnit: getUnit(row),
    });
  });
  return assumption
    ? [createWarningEntry(assumption.rowNumber, 'assumedWeightUnit', assumption.unit), ...entries]
    : entries;
}
