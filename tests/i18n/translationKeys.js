import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../src/i18n/languages';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** Returns a Map from each dotted key of `language` to its text. */
export function loadTexts(language) {
  return new Map(flattenEntries(LANGUAGES[language].loadTranslations(), ''));
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

export function readAppSource() {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
}
