import { getFormattingLocale } from '../formattingLocale';
import { matchLanguage } from '../languages';

describe('matchLanguage', () => {
  test.each([
    ['de-AT', 'de'],
    ['pt-PT', 'pt-BR'],
    ['zh-Hans-CN', 'zh-Hans'],
  ])('matches %s to %s', (tag, expected) => {
    expect(matchLanguage([tag]).code).toBe(expected);
  });

  test('skips a preferred language that is not supported', () => {
    expect(matchLanguage(['fi-FI', 'sv-FI']).code).toBe('sv');
  });

  test('falls back to English', () => {
    expect(matchLanguage(['fi-FI']).code).toBe('en');
  });
});

describe('getFormattingLocale', () => {
  test("uses the device's region for the device's language", () => {
    expect(getFormattingLocale('es', 'es-MX')).toBe('es-MX-u-nu-latn');
  });

  test("ignores the device's region for another language", () => {
    expect(getFormattingLocale('de', 'en-US')).toBe('de-u-nu-latn');
  });

  test("replaces the device's digits with Latin ones", () => {
    expect(getFormattingLocale('ar', 'ar-EG-u-nu-arab')).toBe('ar-EG-u-nu-latn');
  });
});
