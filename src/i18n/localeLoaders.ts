/* eslint-disable @typescript-eslint/no-require-imports -- require() defers evaluation until the language is selected. */
import type { Locale } from 'date-fns';

import type { LanguageCode } from './languages';

export const TRANSLATION_LOADERS: Record<LanguageCode, () => object> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  sv: () => require('./locales/sv.json'),
  tr: () => require('./locales/tr.json'),
  ru: () => require('./locales/ru.json'),
  uk: () => require('./locales/uk.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/hi.json'),
  id: () => require('./locales/id.json'),
  vi: () => require('./locales/vi.json'),
  th: () => require('./locales/th.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
};

export const DATE_LOCALE_LOADERS: Record<LanguageCode, () => Locale> = {
  en: () => require('date-fns/locale/en-US').enUS,
  es: () => require('date-fns/locale/es').es,
  'pt-BR': () => require('date-fns/locale/pt-BR').ptBR,
  fr: () => require('date-fns/locale/fr').fr,
  de: () => require('date-fns/locale/de').de,
  it: () => require('date-fns/locale/it').it,
  nl: () => require('date-fns/locale/nl').nl,
  pl: () => require('date-fns/locale/pl').pl,
  sv: () => require('date-fns/locale/sv').sv,
  tr: () => require('date-fns/locale/tr').tr,
  ru: () => require('date-fns/locale/ru').ru,
  uk: () => require('date-fns/locale/uk').uk,
  ar: () => require('date-fns/locale/ar').ar,
  hi: () => require('date-fns/locale/hi').hi,
  id: () => require('date-fns/locale/id').id,
  vi: () => require('date-fns/locale/vi').vi,
  th: () => require('date-fns/locale/th').th,
  ja: () => require('date-fns/locale/ja').ja,
  ko: () => require('date-fns/locale/ko').ko,
  'zh-Hans': () => require('date-fns/locale/zh-CN').zhCN,
};

/** Each module registers its data with the Intl.PluralRules polyfill, which Hermes needs. */
export const PLURAL_RULE_LOADERS: Record<LanguageCode, () => void> = {
  en: () => require('@formatjs/intl-pluralrules/locale-data/en.js'),
  es: () => require('@formatjs/intl-pluralrules/locale-data/es.js'),
  'pt-BR': () => require('@formatjs/intl-pluralrules/locale-data/pt.js'),
  fr: () => require('@formatjs/intl-pluralrules/locale-data/fr.js'),
  de: () => require('@formatjs/intl-pluralrules/locale-data/de.js'),
  it: () => require('@formatjs/intl-pluralrules/locale-data/it.js'),
  nl: () => require('@formatjs/intl-pluralrules/locale-data/nl.js'),
  pl: () => require('@formatjs/intl-pluralrules/locale-data/pl.js'),
  sv: () => require('@formatjs/intl-pluralrules/locale-data/sv.js'),
  tr: () => require('@formatjs/intl-pluralrules/locale-data/tr.js'),
  ru: () => require('@formatjs/intl-pluralrules/locale-data/ru.js'),
  uk: () => require('@formatjs/intl-pluralrules/locale-data/uk.js'),
  ar: () => require('@formatjs/intl-pluralrules/locale-data/ar.js'),
  hi: () => require('@formatjs/intl-pluralrules/locale-data/hi.js'),
  id: () => require('@formatjs/intl-pluralrules/locale-data/id.js'),
  vi: () => require('@formatjs/intl-pluralrules/locale-data/vi.js'),
  th: () => require('@formatjs/intl-pluralrules/locale-data/th.js'),
  ja: () => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
  ko: () => require('@formatjs/intl-pluralrules/locale-data/ko.js'),
  'zh-Hans': () => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
};
