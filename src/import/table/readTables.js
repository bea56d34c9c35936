import { createWarningEntry } from '../entries';
import { assertRowCount } from '../sizeLimits';
import { countFilledCells, joinCells } from './cells';
import { describeTable } from './describeTable';
import { findHeaderMeaning } from './header';
import { readRows } from './readRows';

/** Splits a table with several name columns into the lists that stand side by side in it. */
function splitSideBySide(table) {
  const nameIndexes = table.fields.flatMap((field, index) => (field === 'name' ? [index] : []));
  if (nameIndexes.length < 2) return [table];
  const startIndexes = nameIndexes.map((index) => index - nameIndexes[0]);
  let rowCount = 0;
  return startIndexes.map((startIndex, listIndex) => {
    const sliceColumns = (values) => values.slice(startIndex, startIndexes[listIndex + 1]);
    const headers = sliceColumns(table.headers);
    const rows = table.rows
      .map((row) => ({ ...row, cells: sliceColumns(row.cells) }))
      .filter((row) => countFilledCells(row) > 0);
    rowCount += rows.length;
    assertRowCount(rowCount);
    const nameHeader = headers[nameIndexes[0]];
    return {
      rows,
      headers,
      fields: sliceColumns(table.fields),
      categoryName: nameHeader && !findHeaderMeaning(nameHeader) ? nameHeader : table.categoryName,
      startsWithHeading: !nameHeader,
    };
  });
}

/** Reports an unclosed quote, and each row above the header except a title. */
function listLayoutWarnings({ titleRows, brokenRows }) {
  const skippedRows = titleRows.filter((row, index) => index > 0 || countFilledCells(row) > 1);
  return [
    ...skippedRows.map((row) => createWarningEntry(row.rowNumber, 'skippedText', joinCells(row))),
    ...brokenRows.map((row) =>
      createWarningEntry(row.rowNumber, 'unbalancedQuotes', joinCells(row)),
    ),
  ];
}

function listUnusedColumns({ rows, headers, fields, examples }) {
  return examples.flatMap((example, index) =>
    example && fields[index] === null
      ? [createWarningEntry(rows[0].rowNumber, 'unusedColumn', headers[index] || example)]
      : [],
  );
}

function getLayoutKey({ headers, fields }) {
  return JSON.stringify(headers.map((header, index) => header || fields[index]));
}

function readTable(table, mainTable, mainFields) {
  const hasMainLayout = getLayoutKey(table) === getLayoutKey(mainTable);
  const fields = hasMainLayout ? mainFields : table.fields;
  return [
    ...listLayoutWarnings(table),
    // The preview shows the unused columns of the main layout only.
    ...(hasMainLayout ? [] : listUnusedColumns(table)),
    ...splitSideBySide({ ...table, fields }).flatMap(readRows),
  ].map((entry) => ({ ...entry, sheetName: table.sheetName }));
}

/**
 * Replaces each table in `blocks` with its entries. Returns `{ entries, columns }`. `columns`
 * describes the longest table, and `columnFields` applies to every table with the same layout.
 */
export function readTables(blocks, columnFields) {
  const describedBlocks = blocks
    .filter((block) => block.rows?.length !== 0)
    .map((block) => (block.rows ? describeTable(block) : block));
  const tables = describedBlocks.filter((block) => block.rows);
  if (tables.length === 0) return { entries: describedBlocks, columns: [] };
  const mainTable = tables.reduce((longest, table) =>
    table.rows.length > longest.rows.length ? table : longest,
  );
  const columns = mainTable.headers.map((header, index) => ({
    header: header || null,
    example: mainTable.examples[index],
    field: (columnFields ?? mainTable.fields)[index] ?? null,
  }));
  const mainFields = columns.map(({ field }) => field);
  const entries = describedBlocks.flatMap((block) =>
    block.rows ? readTable(block, mainTable, mainFields) : [block],
  );
  return { entries, columns };
}
