import { getBaseLanguage } from './languages';

/**
 * Returns the locale for numbers and dates: the device's regional variant if it is of the same
 * language (`en-GB`, `es-MX`), always with Latin digits, as printed on plates.
 */
export function getFormattingLocale(
  languageCode: string,
  deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale,
): string {
  const isSameLanguage = getBaseLanguage(deviceLocale) === getBaseLanguage(languageCode);
  const locale = isSameLanguage ? deviceLocale.replace(/-u-.*/, '') : languageCode;
  return `${locale}-u-nu-latn`;
}
