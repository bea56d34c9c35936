import { buildImportResult } from './buildImportResult';
import { readText } from './readText';
import { assertInputSize } from './sizeLimits';

/** Parses pasted `text` into `{ items, warnings, columns }`, or throws an ImportError. */
export function parseListText({ text, columnFields }) {
  assertInputSize(text.length);
  return buildImportResult(readText(text, { isTableExpected: false }), columnFields);
}
