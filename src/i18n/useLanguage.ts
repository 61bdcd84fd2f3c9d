import { useSyncExternalStore } from 'react';

import { i18n } from './i18n';
import { type Language, matchLanguage } from './languages';

let activeLanguage = matchLanguage([i18n.language ?? '']);

i18n.on('languageChanged', (code) => {
  activeLanguage = matchLanguage([code]);
});

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () => activeLanguage);
}
