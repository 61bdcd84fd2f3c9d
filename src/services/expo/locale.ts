import { isRunningInExpoGo, reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { LayoutDirection, LocaleService } from '../locale';

export const locale: LocaleService = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export const layoutDirection: LayoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,
  async setRightToLeft(isRightToLeft) {
    if (isRightToLeft === I18nManager.isRTL) return;
    // `forceRTL(false)` alone leaves a phone whose system language is right-to-left mirrored.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // Expo Go resets the direction on every load, so reloading there would never end.
    if (!isRunningInExpoGo()) await reloadAppAsync('Layout direction changed');
  },
};
