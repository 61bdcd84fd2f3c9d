import { LANGUAGES } from '../../i18n/languages';

export const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, nativeName }) => ({
  value: code,
  label: nativeName,
}));
