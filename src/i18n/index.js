// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import 'moment/locale/es';
import 'moment/locale/ja';

import { createInstance } from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';

import en from './locales/en';
import es from './locales/es';
import ja from './locales/ja';

export const LANGUAGES = ['en', 'ja', 'es'];
export const TRANSLATION_FILE_NAMES = Object.keys(en);
const DEFAULT_LANGUAGE = 'en';

/** Returns the first supported language among the BCP 47 `languageTags`. */
export const findSupportedLanguage = (languageTags) =>
  languageTags
    .map((tag) => tag.split('-')[0].toLowerCase())
    .find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;

const i18n = createInstance();

i18n.on('languageChanged', (language) => moment.locale(language));
i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, ja: { translation: ja }, es: { translation: es } },
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
  initAsync: false,
});

export default i18n;
