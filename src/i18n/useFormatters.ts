import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { getFormattingLocale } from './formattingLocale';
import { i18n } from './i18n';
import type { LanguageCode } from './languages';
import { DATE_LOCALE_LOADERS } from './localeLoaders';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { useLanguage } from './useLanguage';

export type Formatters = NumberFormatters & DateFormatters;

const formattersByLanguage = new Map<LanguageCode, Formatters>();

function createFormatters(code: LanguageCode): Formatters {
  const locale = getFormattingLocale(code);
  const t = i18n.getFixedT(code);
  return {
    ...createNumberFormatters(locale, t),
    ...createDateFormatters(locale, DATE_LOCALE_LOADERS[code](), t),
  };
}

export function getFormatters(code: LanguageCode): Formatters {
  const formatters = formattersByLanguage.get(code) ?? createFormatters(code);
  formattersByLanguage.set(code, formatters);
  return formatters;
}

/** Returns the active language's formatters. Their identity changes only with the language. */
export function useFormatters(): Formatters {
  return getFormatters(useLanguage().code);
}
