import type { Exercise } from '../types';

const COMBINING_ACCENTS = /[\u0300-\u036f\u064b-\u0655]/g;
const WORD_SEPARATORS = /[\s\-()（）,./]+/;
/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { ı: 'i', ł: 'l', đ: 'd', ø: 'o', ß: 'ss' };
const ABBREVIATIONS = new Map([
  ['bb', ['barbell']],
  ['db', ['dumbbell']],
  ['ohp', ['overhead', 'press']],
  ['rdl', ['romanian', 'deadlift']],
]);
const MIN_PLURAL_LENGTH = 4;

/** Returns the lowercase words of `text`, without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ıłđøß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/['’]/g, '')
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

function removePluralSuffix(word: string): string {
  return word.length >= MIN_PLURAL_LENGTH ? word.replace(/s$/, '') : word;
}

/** Words are joined so that "pullup" matches "Pull Up". */
function matchesWordStart(words: string[], term: string): boolean {
  return words.some((_word, index) => words.slice(index).join('').startsWith(term));
}

/**
 * Returns the exercises whose English or displayed name contains every word of `query`.
 * Matches at the start of a word precede matches inside one; otherwise the order is unchanged.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
  getDisplayName: (exerciseId: string) => string,
): Exercise[] {
  const terms = splitIntoWords(query).flatMap(
    (word) => ABBREVIATIONS.get(word) ?? removePluralSuffix(word),
  );
  const wordStartMatches: Exercise[] = [];
  const substringMatches: Exercise[] = [];
  for (const exercise of exercises) {
    const words = splitIntoWords(`${getDisplayName(exercise.id)} ${exercise.name}`);
    if (terms.every((term) => matchesWordStart(words, term))) {
      wordStartMatches.push(exercise);
    } else if (terms.every((term) => words.some((word) => word.includes(term)))) {
      substringMatches.push(exercise);
    }
  }
  return [...wordStartMatches, ...substringMatches];
}

/** Returns whether two names differ only in case, accents, spacing or punctuation. */
export function isSameName(name: string, otherName: string): boolean {
  return splitIntoWords(name).join('') === splitIntoWords(otherName).join('');
}
