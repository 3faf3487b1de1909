import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { ROOT_DIRECTORY } from '../../../dev/stack/settings';

/** Returns i18next's `t` over the app's translations, to locate elements in any language. */
export function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  const translation = Object.fromEntries(
    fs
      .readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [path.parse(fileName).name, require(path.join(directory, fileName))]),
  );
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
