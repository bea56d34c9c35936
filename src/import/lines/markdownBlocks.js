import { stripInlineMarkup } from './inlineMarkup';

const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;

/** True for the "|---|---|" line below the header of a Markdown table. */
export function isTableRule(source) {
  return /^[\s|:+-]+$/.test(source) && source.includes('|') && source.includes('-');
}

function splitCells({ rowNumber, source }) {
  const cells = source.replace(/^\|/, '').split(CELL_SEPARATOR_PATTERN);
  return { rowNumber, cells: cells.map((cell) => stripInlineMarkup(cell).text) };
}

function buildTable(lines) {
  const rows = lines
    .filter((line) => !isTableRule(line.source))
    .map(splitCells)
    .filter((row) => row.cells.some(Boolean));
  const hasHeader =
    isTableRule(lines[1]?.source ?? '') && rows[0]?.rowNumber === lines[0].rowNumber;
  return { rows, hasHeader };
}

function findTableEnd(lines, startIndex) {
  const { source } = lines[startIndex];
  const hasRule = source.includes('|') && isTableRule(lines[startIndex + 1]?.source ?? '');
  if (!source.startsWith('|') && !hasRule) return null;
  let endIndex = startIndex + 1;
  while (lines[endIndex]?.source.includes('|') && !startsNextTable(lines, endIndex)) endIndex += 1;
  return endIndex;
}

function startsNextTable(lines, index) {
  return lines[index].startsParagraph && isTableRule(lines[index + 1]?.source ?? '');
}

/** Replaces the lines of each Markdown table with its first line, which gains a `table`. */
export function mergeTableLines(lines) {
  const mergedLines = [];
  let index = 0;
  while (index < lines.length) {
    const endIndex = findTableEnd(lines, index);
    const table = endIndex && buildTable(lines.slice(index, endIndex));
    mergedLines.push(table ? { ...lines[index], table } : lines[index]);
    index = endIndex ?? index + 1;
  }
  return mergedLines;
}

/** Returns the row number at which YAML front matter ends, or 0 if there is none. */
export function findFrontMatterEnd(lines) {
  if (lines[0]?.source !== '---' || !/^[a-z][\w-]*:/.test(lines[1]?.source ?? '')) return 0;
  return lines.slice(1).find((line) => line.source === '---')?.rowNumber ?? 0;
}
