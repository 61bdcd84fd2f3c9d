import { activateLanguage, i18n } from '../../../src/i18n/i18n';
import { matchLanguage } from '../../../src/i18n/languages';

const language = matchLanguage([process.env.E2E_LANGUAGE ?? 'en']);
activateLanguage(language.code);

export const LANGUAGE = language.code;
export const IS_RIGHT_TO_LEFT = language.isRightToLeft;

/** Returns the text that the app shows for a key in LANGUAGE. */
export const t = i18n.getFixedT(LANGUAGE);
