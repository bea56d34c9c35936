/**
 * Returns SheetJS, evaluated on first use. Its "mini" build reads and writes .xlsx and omits the
 * legacy formats and code page tables, which are most of the full build's size.
 */
export function loadSheetJs() {
  return require('xlsx/dist/xlsx.mini.min');
}
