import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { LanguageCode } from './languages';
import { PLURAL_RULE_LOADERS, TRANSLATION_LOADERS } from './localeLoaders';
import type englishTexts from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

export const i18n = createInstance();

// No fallback language is loaded, because the tests require every file to be complete.
void i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Loads the texts and plural rules of `code` and makes it the active language, synchronously. */
export function activateLanguage(code: LanguageCode): void {
  if (!i18n.hasResourceBundle(code, 'translation')) {
    PLURAL_RULE_LOADERS[code]();
    i18n.addResourceBundle(code, 'translation', TRANSLATION_LOADERS[code]());
  }
  void i18n.changeLanguage(code);
}
