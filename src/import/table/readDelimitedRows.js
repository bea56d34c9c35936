import { splitListMarker } from '../itemText';
import { isTableRule } from '../lines/markdownBlocks';
import { assertRowCount } from '../sizeLimits';
import { countFilledCells, hasShare } from './cells';
import { findHeader } from './header';

// In order of preference: a comma also occurs in names and in decimal numbers.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
const MIN_UNIFORM_ROW_SHARE = 0.75;
// Excel reads and some programs write this first line to name the delimiter.
const DELIMITER_HINT_PATTERN = /^"?sep=."?(?=\n)/i;
const NUMBER_PATTERN = /^\d+$/;
// readText removes NUL from the text, so as the quote character it turns quoting off.
const NO_QUOTE_CHARACTER = '\0';

function parseRows(text, delimiter, quoteChar = '"') {
  const rows = [];
  let rowNumber = 0;
  require('papaparse').parse(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      assertRowCount(rows.length);
    },
  });
  return rows;
}

/** Parses again without quoting if an unclosed quote would swallow the rows below it. */
function parseAllRows(text, delimiter) {
  const rows = parseRows(text, delimiter);
  const brokenRow = rows.find((row) => row.hasQuoteError);
  if (!brokenRow) return rows;
  const unquotedRows = parseRows(text, delimiter, NO_QUOTE_CHARACTER);
  const reportedRow = unquotedRows.find((row) => row.rowNumber >= brokenRow.rowNumber);
  return unquotedRows.map((row) => ({ ...row, hasQuoteError: row === reportedRow }));
}

function hasNumberCell({ cells }) {
  return cells.length > 1 && cells.some((cell) => NUMBER_PATTERN.test(cell));
}

/** True for "- Plates, 4" and "•\tPlates". A tick box alone in its cell is a status column. */
function isBulletRow({ cells }) {
  const { text, hasMarker, status } = splitListMarker(cells.find(Boolean));
  return hasMarker && (text !== '' || (status === null && countFilledCells({ cells }) <= 2));
}

function hasTableShape({ delimiter, rows }, isTableExpected) {
  if (!rows.some((row) => countFilledCells(row) > 1)) {
    return isTableExpected && hasShare(rows, (row) => row.cells.length > 1, 1);
  }
  const isUniform = hasShare(rows, (row) => row.cells.length > 1, MIN_UNIFORM_ROW_SHARE);
  if (isTableExpected) return isUniform || rows.some(hasNumberCell);
  if (hasShare(rows, isBulletRow)) return false;
  if (delimiter === ',') return isUniform && hasShare(rows, hasNumberCell);
  if (delimiter === '\t') return isUniform || hasShare(rows, hasNumberCell);
  return isUniform && rows.length > 1;
}

function detectDelimiter(sampleText, isTableExpected) {
  if (!isTableExpected && sampleText.split('\n').some(isTableRule)) return null;
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseRows(sampleText, delimiter);
    return { delimiter, rows, headerMatchCount: findHeader(rows).matchCount };
  });
  const bestMatchCount = Math.max(2, ...candidates.map((entry) => entry.headerMatchCount));
  const bestCandidate =
    candidates.find(
      ({ rows, headerMatchCount }) =>
        headerMatchCount === bestMatchCount && (isTableExpected || !hasShare(rows, isBulletRow)),
    ) ?? candidates.find((candidate) => hasTableShape(candidate, isTableExpected));
  return bestCandidate?.delimiter ?? (isTableExpected ? DELIMITERS[0] : null);
}

/** Returns the rows of delimited `text`, or null if it is a list of lines. */
export function readDelimitedRows(text, { isTableExpected }) {
  const tableText = text.replace(DELIMITER_HINT_PATTERN, '');
  const sampleText = tableText.trimStart().slice(0, SAMPLE_LENGTH);
  const delimiter = detectDelimiter(sampleText, isTableExpected);
  return delimiter && parseAllRows(tableText, delimiter);
}
