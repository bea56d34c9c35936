import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { utils, write } from 'xlsx';

import { parseListFile } from '../../src/import/parseListFile';

export function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/import', fileName));
}

/** Parses `content`, a string or bytes, as the file `fileName`. */
export function parseFile(fileName, content, columnFields) {
  return parseListFile({ fileName, bytes: new Uint8Array(Buffer.from(content)), columnFields });
}

/** Returns, for each item of `result`, the array of its values for `fields`. */
export function pickFields({ items }, ...fields) {
  return items.map((item) => fields.map((field) => item[field]));
}

/** Returns the bytes of an .xlsx file. `editWorkbook` can change the SheetJS workbook first. */
export function buildWorkbookBytes(rowsBySheetName, editWorkbook) {
  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), sheetName);
  }
  editWorkbook?.(workbook);
  return new Uint8Array(write(workbook, { type: 'array', compression: true }));
}
