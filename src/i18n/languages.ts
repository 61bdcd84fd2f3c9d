import type { Typeface } from '../constants/theme';

export const LANGUAGES = [
  { code: 'en', nativeName: 'English', typeface: 'poppins', isRightToLeft: false },
  { code: 'es', nativeName: 'Español', typeface: 'poppins', isRightToLeft: false },
  { code: 'pt-BR', nativeName: 'Português (Brasil)', typeface: 'poppins', isRightToLeft: false },
  { code: 'fr', nativeName: 'Français', typeface: 'poppins', isRightToLeft: false },
  { code: 'de', nativeName: 'Deutsch', typeface: 'poppins', isRightToLeft: false },
  { code: 'it', nativeName: 'Italiano', typeface: 'poppins', isRightToLeft: false },
  { code: 'nl', nativeName: 'Nederlands', typeface: 'poppins', isRightToLeft: false },
  { code: 'pl', nativeName: 'Polski', typeface: 'poppins', isRightToLeft: false },
  { code: 'sv', nativeName: 'Svenska', typeface: 'poppins', isRightToLeft: false },
  { code: 'tr', nativeName: 'Türkçe', typeface: 'poppins', isRightToLeft: false },
  { code: 'ru', nativeName: 'Русский', typeface: 'inter', isRightToLeft: false },
  { code: 'uk', nativeName: 'Українська', typeface: 'inter', isRightToLeft: false },
  { code: 'ar', nativeName: 'العربية', typeface: 'system', isRightToLeft: true },
  { code: 'hi', nativeName: 'हिन्दी', typeface: 'system', isRightToLeft: false },
  { code: 'id', nativeName: 'Bahasa Indonesia', typeface: 'poppins', isRightToLeft: false },
  { code: 'vi', nativeName: 'Tiếng Việt', typeface: 'inter', isRightToLeft: false },
  { code: 'th', nativeName: 'ไทย', typeface: 'system', isRightToLeft: false },
  { code: 'ja', nativeName: '日本語', typeface: 'system', isRightToLeft: false },
  { code: 'ko', nativeName: '한국어', typeface: 'system', isRightToLeft: false },
  { code: 'zh-Hans', nativeName: '简体中文', typeface: 'system', isRightToLeft: false },
] as const satisfies {
  code: string;
  nativeName: string;
  typeface: Typeface;
  isRightToLeft: boolean;
}[];

export type Language = (typeof LANGUAGES)[number];
export type LanguageCode = Language['code'];

const ENGLISH = LANGUAGES[0];

/** Returns the language subtag of a BCP 47 `tag`: `pt` for `pt-BR`. */
export function getBaseLanguage(tag: string): string {
  return tag.replace(/[-_].*/, '').toLowerCase();
}

/** Returns the supported language of the first matching tag in `preferredTags`, or English. */
export function matchLanguage(preferredTags: readonly string[]): Language {
  for (const tag of preferredTags) {
    const language = LANGUAGES.find(({ code }) => getBaseLanguage(code) === getBaseLanguage(tag));
    if (language) return language;
  }
  return ENGLISH;
}
