import { TRANSLATION_LOADERS } from '../../src/i18n/localeLoaders';

export type Texts = Map<string, string>;

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Every language's texts, by dotted key. */
export const textsByLanguage = new Map<string, Texts>(
  Object.entries(TRANSLATION_LOADERS).map(([code, load]) => [code, new Map(flattenTexts(load()))]),
);

export const englishTexts: Texts = textsByLanguage.get('en') ?? new Map();

export function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** The English keys as `t()` receives them: without plural suffixes. */
export const englishKeys = [...new Set([...englishTexts.keys()].map(removePluralSuffix))];
