import { buildImportResult } from './buildImportResult';
import { ImportError } from './ImportError';
import { readText } from './readText';
import { assertInputSize } from './sizeLimits';
import { readWorkbook } from './workbook/readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
// Both .xls files and encrypted .xlsx files are OLE compound files.
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const UNSUPPORTED_SIGNATURES = ['%PDF', '{\\rtf', '\x89PNG', '\xff\xd8\xff'];
const TABLE_EXTENSIONS = ['csv', 'tsv'];
// Some Android document providers report a name without an extension.
const TEXT_EXTENSIONS = [...TABLE_EXTENSIONS, 'txt', 'text', 'md', 'markdown', ''];

function getExtension(fileName) {
  return /\.([a-z][a-z\d]{0,9})$/.exec(fileName.toLowerCase())?.[1] ?? '';
}

function hasSignature(bytes, signature) {
  return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}

function assertTextFile(bytes, extension) {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportError('legacySpreadsheet');
  if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    throw new ImportError('unsupportedFile');
  }
  if (extension === 'xlsx') throw new ImportError(bytes.length > 0 ? 'damagedFile' : 'noItems');
  if (!TEXT_EXTENSIONS.includes(extension)) throw new ImportError('unsupportedFile');
}

function decodeText(bytes) {
  // UTF-16 without a byte order mark can be valid UTF-8, but no text file holds a NUL.
  if (bytes.includes(0)) throw new ImportError('notUtf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8');
  }
}

function readFile(bytes, extension) {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes);
  assertTextFile(bytes, extension);
  return readText(decodeText(bytes), { isTableExpected: TABLE_EXTENSIONS.includes(extension) });
}

/**
 * Parses the Uint8Array `bytes` of a text, Markdown, CSV, TSV or XLSX file into
 * `{ items, warnings, columns }`, or throws an ImportError. See docs/import.md.
 */
export function parseListFile({ fileName, bytes, columnFields }) {
  assertInputSize(bytes.length);
  return buildImportResult(readFile(bytes, getExtension(fileName)), columnFields);
}
