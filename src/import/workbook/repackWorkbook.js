import { ImportError } from '../ImportError';
import { assertUnpackedSize } from '../sizeLimits';

const WORKBOOK_PART_PATTERN = /^xl[\\/]workbook\d*\.xml$/i;
const XML_PART_PATTERN = /\.(?:xml|rels|vml)$/i;
// DEFLATE expands at most 1032 times, so one chunk adds at most about 2 MB.
const CHUNK_BYTES = 2048;
// SheetJS creates an object for every cell or column in the range of these elements.
const RANGE_ELEMENT_PATTERN = /<(?:\w{1,20}:)?(?:hyperlink|col)\s[^<>]*>/g;

/** Checks the names and declared sizes in the ZIP directory, without unpacking anything. */
function assertDirectory(bytes) {
  let declaredBytes = 0;
  let hasWorkbook = false;
  const inspectEntry = ({ name, size, originalSize }) => {
    if (XML_PART_PATTERN.test(name)) declaredBytes += Math.max(size, originalSize);
    hasWorkbook ||= WORKBOOK_PART_PATTERN.test(name);
    return false;
  };
  require('fflate').unzipSync(bytes, { filter: inspectEntry });
  if (!hasWorkbook) throw new ImportError('unsupportedFile');
  assertUnpackedSize(declaredBytes);
}

/** Unpacks in chunks and counts the real output, because the declared sizes can be false. */
function assertRealSize(bytes) {
  const { Unzip, UnzipInflate } = require('fflate');
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!XML_PART_PATTERN.test(file.name)) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      assertUnpackedSize(unpackedBytes);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }
}

/**
 * Returns an uncompressed copy of the .xlsx file `bytes` that is safe to hand to SheetJS, which
 * has no size limits of its own. Pictures, link ranges and column widths are left out.
 */
export function repackWorkbook(bytes) {
  const { strFromU8, strToU8, unzipSync, zipSync } = require('fflate');
  assertDirectory(bytes);
  assertRealSize(bytes);
  const parts = unzipSync(bytes, { filter: ({ name }) => XML_PART_PATTERN.test(name) });
  const safeParts = Object.entries(parts).map(([name, part]) => [
    name,
    strToU8(strFromU8(part).replace(RANGE_ELEMENT_PATTERN, '')),
  ]);
  return zipSync(Object.fromEntries(safeParts), { level: 0 });
}
