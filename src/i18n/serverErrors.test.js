import fs from 'node:fs';
import path from 'node:path';

import i18n, { TRANSLATION_FILE_NAMES } from './index';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/roundcall');
const ERROR_CODE_PATTERN = /(?:Conflict|Forbidden|TooLarge|Unavailable)Error\(\s*"(\w+)"/g;
const FIELD_ERROR_CODE_PATTERN = /(?:FieldError\(|from_field\([^,]+,)\s*"(\w+)"/g;

// A screen shows its own dialog or text for each of these.
const SCREEN_CODES = [
  'confirmation_required',
  'other_event_ticket',
  'template_name_taken',
  'unknown_ticket',
];
// The text for the HTTP status describes each of these.
const STATUS_CODES = ['payload_too_large', 'service_unavailable', 'version_conflict'];

const serverCode = fs
  .readdirSync(SERVER_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.py'))
  .map((filePath) => fs.readFileSync(path.join(SERVER_DIRECTORY, filePath), 'utf8'))
  .join('\n');

const listCodes = (pattern) =>
  [...new Set([...serverCode.matchAll(pattern)].map(([, code]) => code))].filter(
    (code) => ![...SCREEN_CODES, ...STATUS_CODES].includes(code),
  );

const hasText = (section, code) =>
  TRANSLATION_FILE_NAMES.some((fileName) => i18n.exists(`${fileName}.${section}.${code}`));

test.each(listCodes(ERROR_CODE_PATTERN))('the error %s has a text', (code) => {
  expect(hasText('errors', code)).toBe(true);
});

// A field error outside a form is shown in a toast, which reads either section.
test.each(listCodes(FIELD_ERROR_CODE_PATTERN))('the field error %s has a text', (code) => {
  expect(hasText('fieldErrors', code) || hasText('errors', code)).toBe(true);
});
