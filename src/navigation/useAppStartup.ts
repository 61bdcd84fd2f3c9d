import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import { restoreLanguage } from '../features/language';
import type { Services } from '../services/types';
import type { AppStore } from '../store/createStore';
import { startApp } from '../store/session/thunks';

/** Loads the fonts, language and stored account. Returns whether the first screen can be drawn. */
export function useAppStartup(services: Services, store: AppStore): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    // The store's listeners translate notifications, so the language comes first.
    void restoreLanguage(services)
      .then(() => store.dispatch(startApp()))
      .finally(() => setIsStarted(true));
  }, [services, store]);

  // Without its fonts the app is still usable in the system font.
  return isStarted && (areFontsLoaded || fontError !== null);
}
