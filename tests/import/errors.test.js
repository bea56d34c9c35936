import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { z } from 'zod';

import * as limits from '../../src/domain/limits';
import { ITEM_STATUSES } from '../../src/domain/progress';
import { LANGUAGES } from '../../src/i18n/languages';
import { ImportError } from '../../src/import/ImportError';
import { assertProperty } from '../support/assertProperty';
import { parseFile, readFixture } from './importSupport';

const { importErrors, importWarnings } = LANGUAGES.en.loadTranslations();
const workbookBytes = readFixture('nl_sheets.xlsx');

const itemSchema = z.strictObject({
  name: z.string().trim().min(1).max(limits.MAX_ITEM_NAME_LENGTH),
  categoryName: z.string().trim().min(1).max(limits.MAX_CATEGORY_NAME_LENGTH).nullable(),
  quantity: z.int().min(1).max(limits.MAX_QUANTITY),
  status: z.enum(ITEM_STATUSES),
  note: z.string().max(limits.MAX_NOTE_LENGTH),
  storageLocation: z.string().max(limits.MAX_STORAGE_LOCATION_LENGTH),
  weightGrams: z.int().min(0).max(limits.MAX_ITEM_WEIGHT_GRAMS).nullable(),
});
const warningSchema = z.object({
  code: z.enum(Object.keys(importWarnings)),
  rowNumber: z.int(),
  value: z.string(),
});
const outcomeSchema = z.union([
  z.object({ items: z.array(itemSchema).min(1), warnings: z.array(warningSchema) }),
  z.object({ errorCode: z.enum(Object.keys(importErrors)) }),
]);

function getOutcome(fileName, content) {
  try {
    return parseFile(fileName, content);
  } catch (error) {
    if (error instanceof ImportError) return { errorCode: error.code };
    throw error;
  }
}

function expectValidOutcome(fileName, content) {
  expect(outcomeSchema.safeParse(getOutcome(fileName, content)).error).toBeUndefined();
}

test.each([
  ['unsupportedFile', 'list.json', '["Pan"]'],
  ['unsupportedFile', 'renamed.txt', '%PDF-1.7'],
  ['unsupportedFile', 'list.docx', zipSync({ 'word/document.xml': strToU8('<w/>') })],
  ['legacySpreadsheet', 'list.xls', [0xd0, 0xcf, 0x11, 0xe0]],
  ['damagedFile', 'truncated.xlsx', workbookBytes.subarray(0, 5000)],
  ['damagedFile', 'text.xlsx', 'Pan'],
  ['noItems', 'empty.txt', ''],
  ['noItems', 'empty.xlsx', ''],
  ['noItems', 'header.csv', 'Item,Qty\n'],
  ['notUtf8', 'windows-1252.csv', Buffer.from('Stühle;4', 'latin1')],
  ['notUtf8', 'utf-16.txt', Buffer.from('Pan', 'utf16le')],
  ['tooManyItems', 'long.txt', 'Pan\n'.repeat(limits.MAX_ITEMS_PER_LIST + 1)],
  ['tableTooLarge', 'wide.csv', 'Pan,'.repeat(1000)],
  ['fileTooLarge', 'large.txt', Buffer.alloc(limits.MAX_IMPORT_BYTES + 1, 'a')],
])('throws %s for %s', (errorCode, fileName, content) => {
  expect(getOutcome(fileName, content)).toEqual({ errorCode });
});

test('accepts a list with the maximum number of items', () => {
  const { items } = parseFile('list.txt', 'Pan\n'.repeat(limits.MAX_ITEMS_PER_LIST));

  expect(items).toHaveLength(limits.MAX_ITEMS_PER_LIST);
});

test('gives valid items or an ImportError for arbitrary bytes', () => {
  const fileName = fc.constantFrom('a.txt', 'a.csv', 'a.xlsx');

  assertProperty(fc.property(fileName, fc.uint8Array(), expectValidOutcome));
});

test('gives valid items or an ImportError for an arbitrary mix of list syntax', () => {
  const token = fc.constantFrom(
    ...'\n\n\n\n\t  ,;|":#*-x()☑4',
    ...['Item', 'Qty', 'Weight', 'Status', 'Category', 'Kitchen', 'Total', 'Pan', 'kg', '1.250'],
    ...['\n- ', '\n  ', '[x]', '---', '|-|', ' — ', ', ', ': ', '**', '🚐'.repeat(45)],
  );
  const text = fc.string({ unit: token, size: 'medium' });

  assertProperty(fc.property(fc.constantFrom('a.md', 'a.csv'), text, expectValidOutcome), {
    numRuns: 1000,
  });
});

test('gives valid items or an ImportError for a workbook with a changed byte', () => {
  assertProperty(
    fc.property(fc.nat(workbookBytes.length - 1), fc.nat(255), (index, byte) => {
      expectValidOutcome('a.xlsx', Buffer.from(workbookBytes).fill(byte, index, index + 1));
    }),
  );
});
