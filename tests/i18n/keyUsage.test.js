import { loadTexts, readAppSource, removePluralSuffix } from './translationKeys';

// The importer and the app config read these as objects instead of calling `t`.
const DATA_KEY_PATTERN = /^(importWords|permissions|widget\.picker)\./;

const source = readAppSource();
const keys = [...new Set([...loadTexts('en').keys()].map(removePluralSuffix))];

/** Each `t(`a.${b}.c`)` in the source, as a pattern that captures the variable part. */
const dynamicKeyPatterns = [...source.matchAll(/\bt\(`(.+?)`/g)].map(
  ([, template]) =>
    new RegExp(
      `^${template
        .split(/\$\{.+?\}/)
        .map((part) => part.replaceAll('.', '\\.'))
        .join('([^.]+)')}$`,
    ),
);

/** The variable part of a dynamic key must stand in the source as a string or a property name. */
function isKeyUsed(key) {
  const variableParts = dynamicKeyPatterns.map((pattern) => pattern.exec(key)?.[1]).filter(Boolean);
  return (
    source.includes(`'${key}'`) ||
    variableParts.some((part) => source.includes(`'${part}'`) || source.includes(` ${part}:`))
  );
}

test('every key is used', () => {
  expect(keys.filter((key) => !DATA_KEY_PATTERN.test(key) && !isKeyUsed(key))).toEqual([]);
});

test('every literal key in the source exists', () => {
  const usedKeys = [...source.matchAll(/\bt\(\s*'(.+?)'/g)].map(([, key]) => key);

  expect(usedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every dynamic key in the source matches a key', () => {
  expect(dynamicKeyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual(
    [],
  );
});

test('every DataError code has a message', () => {
  const errorKeys = [...source.matchAll(/new DataError\('(\w+)'/g)].map(
    ([, code]) => `errors.${code}`,
  );

  expect(keys).toEqual(expect.arrayContaining(errorKeys));
});
