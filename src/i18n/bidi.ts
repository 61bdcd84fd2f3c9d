import { i18n } from './i18n';
import { matchLanguage } from './languages';

const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

function isRightToLeft(): boolean {
  return matchLanguage([i18n.language ?? '']).isRightToLeft;
}

/**
 * Returns `Pull day · 5,320 kg`, omitting empty `parts`. In a right-to-left language a mark precedes
 * each part, because its leading number would otherwise join the Latin text or percentage before it.
 */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  const prefix = isRightToLeft() ? RIGHT_TO_LEFT_MARK : '';
  return parts
    .filter(Boolean)
    .map((part) => prefix + part)
    .join(' · ');
}

/**
 * Gives each line of user-entered `text` its own direction in a right-to-left language, so that
 * `@name`, `+49 170 123` and an English sentence's period keep their order.
 */
export function isolateText(text: string): string {
  if (!isRightToLeft()) return text;
  return text.replace(/.+/g, (line) => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE);
}
