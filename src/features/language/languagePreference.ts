import { activateLanguage } from '../../i18n/i18n';
import { matchLanguage } from '../../i18n/languages';
import type { Services } from '../../services/types';

/** Belongs to the device, not to an account, so that the sign-in screen can use it. */
const LANGUAGE_KEY = 'language';

/** Activates the stored language, or else the best match of the device's languages. */
export async function restoreLanguage({
  storage,
  locale,
  layoutDirection,
}: Services): Promise<void> {
  let storedCode: string | null;
  try {
    storedCode = await storage.getItem(LANGUAGE_KEY);
  } catch {
    // The direction stays as it is: a reload would fail to read the choice again, without end.
    activateLanguage(matchLanguage(locale.getLanguageTags()).code);
    return;
  }
  const language = matchLanguage(storedCode === null ? locale.getLanguageTags() : [storedCode]);
  activateLanguage(language.code);
  await layoutDirection.setRightToLeft(language.isRightToLeft);
}

/** Activates and stores the language `code`. The app reloads if the layout direction changes. */
export async function changeLanguage(
  { storage, layoutDirection }: Services,
  code: string,
): Promise<void> {
  const language = matchLanguage([code]);
  activateLanguage(language.code);
  try {
    await storage.setItem(LANGUAGE_KEY, language.code);
  } catch {
    // A reload would restore the previous language, so this one applies without a new direction.
    return;
  }
  await layoutDirection.setRightToLeft(language.isRightToLeft);
}
