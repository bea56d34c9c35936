import { truncateText } from '../domain/text';

const MAX_SHEET_NAME_LENGTH = 31;
const FORBIDDEN_CHARACTER_PATTERN = /[\\/?*[\]:\s\0-\x1f]+/g;
// Excel keeps "History" for its change log, and SheetJS uses sheet names as object keys.
const RESERVED_NAMES = ['history', '__proto__'];

function fitSheetName(name, suffix) {
  return truncateText(name, MAX_SHEET_NAME_LENGTH - suffix.length).trim() + suffix;
}

/** Returns a sheet name that Excel accepts for each of `listNames`, unique regardless of case. */
export function buildSheetNames(listNames, fallbackName) {
  const usedNames = new Set(RESERVED_NAMES);
  return listNames.map((listName) => {
    // SheetJS does not escape an apostrophe in the reference that it writes for the filter row.
    const validName = listName.replace(FORBIDDEN_CHARACTER_PATTERN, ' ').replace(/'/g, '’');
    const baseName = validName.trim() || fallbackName;
    let sheetName = fitSheetName(baseName, '');
    for (let copyNumber = 2; usedNames.has(sheetName.toLowerCase()); copyNumber += 1) {
      sheetName = fitSheetName(baseName, ` (${copyNumber})`);
    }
    usedNames.add(sheetName.toLowerCase());
    return sheetName;
  });
}
