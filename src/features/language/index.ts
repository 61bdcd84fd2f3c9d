export { useProfileLanguage } from './hooks/useProfileLanguage';
export { changeLanguage, restoreLanguage } from './languagePreference';
