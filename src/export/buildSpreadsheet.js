import { GRAMS_PER_KILOGRAM } from '../domain/weight';
import { buildSheetNames } from './buildSheetNames';
import { getGroupName } from './groups';
import { loadSheetJs } from './loadSheetJs';

// Widths are in characters. The padding leaves room for the filter button in the header.
const COLUMN_PADDING = 4;
const MAX_COLUMN_WIDTH = 60;

function getKilograms({ weightGrams }) {
  return typeof weightGrams === 'number' ? weightGrams / GRAMS_PER_KILOGRAM : null;
}

function listColumns(items, t) {
  const statusLabels = {
    open: t('status.open'),
    packed: t('status.packed'),
    missing: t('status.missing'),
  };
  const optionalColumns = [
    { header: t('columns.storageLocation'), getValue: (item) => item.storageLocation || null },
    { header: t('columns.weightGrams'), getValue: getKilograms },
  ];
  return [
    { header: t('columns.categoryName'), getValue: (item) => item.categoryName },
    { header: t('columns.name'), getValue: (item) => item.name },
    { header: t('columns.quantity'), getValue: (item) => item.quantity },
    { header: t('columns.status'), getValue: (item) => statusLabels[item.status] },
    { header: t('columns.note'), getValue: (item) => item.note || null },
    ...optionalColumns.filter(({ getValue }) => items.some((item) => getValue(item) !== null)),
  ];
}

function listItems({ groups }, t) {
  return groups.flatMap((group) => {
    const categoryName = getGroupName(group, t);
    return group.items.map((item) => ({ ...item, categoryName }));
  });
}

// In an .xlsx file "_x0041_" stands for "A", and SheetJS does not escape text of that form.
function escapeCellValue(value) {
  return typeof value === 'string' ? value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : value;
}

function getColumnWidth(rows, columnIndex) {
  const maxLength = Math.max(...rows.map((row) => String(row[columnIndex] ?? '').length));
  return Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

function buildSheet(items, columns) {
  const rows = [
    columns.map(({ header }) => header),
    ...items.map((item) => columns.map(({ getValue }) => escapeCellValue(getValue(item)))),
  ];
  const sheet = loadSheetJs().utils.aoa_to_sheet(rows, { dense: true });
  sheet['!cols'] = columns.map((column, index) => ({ wch: getColumnWidth(rows, index) }));
  sheet['!autofilter'] = { ref: sheet['!ref'] };
  return sheet;
}

/** Returns the bytes of an .xlsx file with one sheet per list, all with the same columns. */
export function buildSpreadsheet({ exportedLists, t }) {
  const { utils, write } = loadSheetJs();
  const itemsByList = exportedLists.map((list) => listItems(list, t));
  const columns = listColumns(itemsByList.flat(), t);
  const listNames = exportedLists.map(({ name }) => name);
  const workbook = utils.book_new();
  buildSheetNames(listNames, t('exportFile.sheetName')).forEach((sheetName, index) => {
    utils.book_append_sheet(workbook, buildSheet(itemsByList[index], columns), sheetName);
  });
  return new Uint8Array(write(workbook, { type: 'array', bookSST: true, compression: true }));
}
