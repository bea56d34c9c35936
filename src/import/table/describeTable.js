import { assertColumnCount } from '../sizeLimits';
import { detectFields } from './detectFields';
import { findHeader } from './header';

function removeEmptyColumns(rows) {
  const filledIndexes = new Set();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => cell && filledIndexes.add(index));
    assertColumnCount(filledIndexes.size);
  }
  const indexes = [...filledIndexes].sort((first, second) => first - second);
  return rows.map((row) => ({ ...row, cells: indexes.map((index) => row.cells[index] ?? '') }));
}

/**
 * Splits the rows of `table` into `titleRows`, `headers` ('' for none) and data `rows`, and adds
 * the `fields` and `examples` of its columns. Empty columns are removed.
 */
export function describeTable(table) {
  const allRows = removeEmptyColumns(table.rows);
  const headerIndex = table.hasHeader ? 0 : findHeader(allRows).index;
  const headers = allRows[headerIndex]?.cells ?? allRows[0].cells.map(() => '');
  const rows = allRows.slice(headerIndex + 1);
  const columns = headers.map((header, index) => ({
    header,
    values: rows.map(({ cells }) => cells[index]).filter(Boolean),
  }));
  return {
    ...table,
    titleRows: allRows.slice(0, Math.max(headerIndex, 0)),
    brokenRows: allRows.filter((row) => row.hasQuoteError),
    headers,
    rows,
    fields: detectFields(columns),
    examples: columns.map(({ values }) => values[0] ?? ''),
  };
}
