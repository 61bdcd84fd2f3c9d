import { splitIntoWords } from '../exercises/search';

const PUNCTUATION = /[_[\]{}:;"*+&–—·॰\u200e\u200f]/g;

/** Returns the lowercase words of `text`, without accents or punctuation. */
export function toWords(text: string): string[] {
  return splitIntoWords(text.normalize('NFKC').replace(PUNCTUATION, ' '));
}

/** Returns a form of `text` that is equal for all its spellings: `Workout-Name` and `workout_name`. */
export function toLookupKey(text: string): string {
  return toWords(text).join('');
}

/** Inverts a table of comma-separated names into a map from each name's key to its value. */
export function indexByName<Value extends string>(
  namesByValue: Partial<Record<Value, string>>,
  toKey: (name: string) => string = toLookupKey,
): Map<string, Value> {
  const entries = Object.entries(namesByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, names]) => names.split(',').map((name) => [toKey(name), value])),
  );
}
