export { useProfileLanguage } from './hooks/useProfileLanguage';
export { changeLanguage, restoreLanguage } from './languagePreference';
export { LANGUAGE_OPTIONS } from './languageOptions';
