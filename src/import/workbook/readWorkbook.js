import { loadSheetJs } from '../../export/loadSheetJs';
import { createWarningEntry, getCategoryName } from '../entries';
import { ImportError } from '../ImportError';
import { assertColumnCount, assertRowCount } from '../sizeLimits';
import { isDefaultSheetName, isInstructionSheetName } from '../vocabulary';
import { repackWorkbook } from './repackWorkbook';

const CELL_ADDRESS_PATTERN = /^[A-Z]+\d+$/;
const PLAIN_NUMBER_PATTERN = /^[\d,]*(?:\.\d*)?$/;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const SIGNIFICANT_DIGIT_COUNT = 15;

function parseWorkbook(bytes) {
  try {
    const options = { type: 'array', cellFormula: false, cellHTML: false };
    return loadSheetJs().read(repackWorkbook(bytes), options);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damagedFile');
  }
}

/** Returns a cell as it is displayed, except that a plain number is neither rounded nor grouped. */
function getCellText({ t: type, v: value = '', w: formattedText = String(value) }) {
  if (type === 's') return String(value).trim();
  if (type !== 'n' || !PLAIN_NUMBER_PATTERN.test(formattedText.trim())) return formattedText.trim();
  const text = String(Number(Number(value).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // A fourth decimal keeps 453.592 from being read as 453,592.
  return GROUPED_NUMBER_PATTERN.test(text) ? `${text}0` : text;
}

// Visits the stored cells and not the sheet's range, which can claim billions of empty cells.
function listFilledCells(sheet) {
  const { utils } = loadSheetJs();
  return Object.keys(sheet)
    .filter((key) => CELL_ADDRESS_PATTERN.test(key) && sheet[key].v !== undefined)
    .map((address) => {
      const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
      return { rowNumber: rowIndex + 1, columnIndex, text: getCellText(sheet[address]) };
    })
    .filter(({ text }) => text !== '');
}

function readSheetRows(sheet) {
  // SheetJS lists the name of a sheet that it could not parse, but omits the sheet.
  if (!sheet) throw new ImportError('damagedFile');
  const filledCells = listFilledCells(sheet);
  const columnIndexes = [...new Set(filledCells.map(({ columnIndex }) => columnIndex))];
  assertColumnCount(columnIndexes.length);
  columnIndexes.sort((first, second) => first - second);
  const rows = new Map();
  for (const { rowNumber, columnIndex, text } of filledCells) {
    if (!rows.has(rowNumber))
      rows.set(rowNumber, { rowNumber, cells: columnIndexes.map(() => '') });
    assertRowCount(rows.size);
    rows.get(rowNumber).cells[columnIndexes.indexOf(columnIndex)] = text;
  }
  return [...rows.values()];
}

/** Returns the warning code with which the sheet at `index` is left out, or null. */
function getSkipCode(workbook, index) {
  if (workbook.Workbook?.Sheets?.[index]?.Hidden) return 'hiddenSheet';
  const { SheetNames: sheetNames } = workbook;
  return sheetNames.length > 1 && isInstructionSheetName(sheetNames[index]) ? 'skippedText' : null;
}

/** Reads the .xlsx file `bytes`. Returns one block (see entries.js) per sheet with content. */
export function readWorkbook(bytes) {
  const workbook = parseWorkbook(bytes);
  const sheets = workbook.SheetNames.map((sheetName, index) => ({
    sheetName,
    rows: readSheetRows(workbook.Sheets[sheetName]),
    skipCode: getSkipCode(workbook, index),
  })).filter(({ rows }) => rows.length > 0);
  const hasSeveralSheets = sheets.filter(({ skipCode }) => !skipCode).length > 1;
  return sheets.map(({ sheetName, rows, skipCode }) => {
    if (skipCode) {
      return { ...createWarningEntry(rows[0].rowNumber, skipCode, sheetName), sheetName };
    }
    if (!hasSeveralSheets) return { rows, categoryName: null };
    const categoryName = isDefaultSheetName(sheetName) ? null : getCategoryName(sheetName.trim());
    return { rows, sheetName, categoryName };
  });
}
