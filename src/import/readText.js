import { readLines } from './lines/readLines';
import { readDelimitedRows } from './table/readDelimitedRows';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Control characters, soft hyphens, zero-width spaces, direction marks and attachment placeholders.
const INVISIBLE_PATTERN = /[\0-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffc]/g;
const CODE_FENCE_PATTERN = /^```\w*$/gm;

/** Reads `text` as one table if it has delimited cells, else line by line. Returns blocks. */
export function readText(text, { isTableExpected }) {
  const cleanText = text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(CODE_FENCE_PATTERN, '');
  const rows = readDelimitedRows(cleanText, { isTableExpected });
  return rows ? [{ rows, categoryName: null }] : readLines(cleanText);
}
