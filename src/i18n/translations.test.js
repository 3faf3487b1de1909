import fs from 'node:fs';
import path from 'node:path';

import { LANGUAGES, TRANSLATION_FILE_NAMES } from './index';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const CONTEXT_SUFFIX_PATTERN = /_[a-z]+$/;
// The server's codes are looked up at run time.
const ERROR_KEY_PATTERN = /^\w+\.(errors|fieldErrors)\./;
const KEY_START = `(?:${TRANSLATION_FILE_NAMES.join('|')})\\.`;

const flattenTexts = (node, prefix) =>
  typeof node === 'string'
    ? [[prefix, node]]
    : Object.entries(node).flatMap(([name, child]) => flattenTexts(child, `${prefix}.${name}`));

const readTexts = (language) =>
  new Map(
    TRANSLATION_FILE_NAMES.flatMap((fileName) => {
      const filePath = path.join(__dirname, 'locales', language, `${fileName}.json`);
      return flattenTexts(JSON.parse(fs.readFileSync(filePath, 'utf8')), fileName);
    }),
  );

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');

const listKeys = (texts) => [...new Set([...texts.keys()].map(removePluralSuffix))].sort();

const listPlaceholders = (text) => [...new Set(text.match(/{{.+?}}/g))].sort().join();

const sourceCode = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => /(?<!\.test)\.js$/.test(filePath))
  .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

const listCaptures = (pattern) =>
  [...sourceCode.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);

/** Converts a key in a template literal to a pattern in which each expression matches any text. */
const createKeyPattern = (template) =>
  new RegExp(
    `^${template
      .replace(/\${.+?}/g, '*')
      .replaceAll('.', '\\.')
      .replaceAll('*', '.+')}$`,
  );

const englishTexts = readTexts('en');
const englishKeys = listKeys(englishTexts);
const keyPatterns = listCaptures(`\`(${KEY_START}[^\`]+)\``).map(createKeyPattern);

test('every key in a call of t has a text', () => {
  const calledKeys = listCaptures(`\\bt\\(\\s*'([^']+)'`);

  expect(calledKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every key template matches a text', () => {
  const unmatchedPatterns = keyPatterns.filter(
    (pattern) => !englishKeys.some((key) => pattern.test(key)),
  );

  expect(unmatchedPatterns).toEqual([]);
});

test('every text is used', () => {
  const literalKeys = new Set(listCaptures(`['"](${KEY_START}[\\w.]+)['"]`));
  const isUsed = (key) =>
    literalKeys.has(key) ||
    [ERROR_KEY_PATTERN, ...keyPatterns].some((pattern) => pattern.test(key));

  const unusedKeys = englishKeys.filter(
    (key) => !isUsed(key) && !isUsed(key.replace(CONTEXT_SUFFIX_PATTERN, '')),
  );

  expect(unusedKeys).toEqual([]);
});

test('no error code has texts in two files', () => {
  const codes = englishKeys
    .filter((key) => ERROR_KEY_PATTERN.test(key))
    .map((key) => key.replace(/^\w+\./, ''));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = readTexts(language);

  test('has the same keys as English', () => {
    expect(listKeys(texts)).toEqual(englishKeys);
  });

  test('has the same placeholders as English', () => {
    const differingKeys = [...texts.keys()].filter(
      (key) =>
        englishTexts.has(key) &&
        !key.endsWith('_one') &&
        listPlaceholders(texts.get(key)) !== listPlaceholders(englishTexts.get(key)),
    );

    expect(differingKeys).toEqual([]);
  });
});
