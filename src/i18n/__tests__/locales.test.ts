import { readdirSync } from 'node:fs';
import path from 'node:path';

import {
  englishKeys,
  englishTexts,
  removePluralSuffix,
  type Texts,
  textsByLanguage,
} from '../../../test/support/localeFiles';
import { CATALOG_EXERCISES } from '../../domain/exercises/catalog';

const MAX_UNTRANSLATED_SHARE = 0.3;
const EXERCISE_NAME_KEYS = CATALOG_EXERCISES.map(({ id }) => `exerciseNames.${id}`);
const pluralKeys = englishKeys.filter((key) => englishTexts.has(`${key}_other`));

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/{{.*?}}|<\/?\w+>/g))].sort();
}

function listKeys(texts: Texts): Set<string> {
  return new Set([...texts.keys()].map(removePluralSuffix));
}

/** A form that stands for one number may spell it out, as Arabic does for 1 and 2. */
function hasEnglishPlaceholders(key: string, text: string): boolean {
  const baseKey = removePluralSuffix(key);
  const englishText = englishTexts.get(`${baseKey}_other`) ?? englishTexts.get(baseKey) ?? '';
  const actual = listPlaceholders(text);
  const isCountOptional = /_(zero|one|two)$/.test(key);
  const expected = listPlaceholders(englishText).filter(
    (placeholder) =>
      !(isCountOptional && placeholder.startsWith('{{count')) || actual.includes(placeholder),
  );
  return actual.join() === expected.join();
}

test('every locale file has a loader', () => {
  const codes = readdirSync(path.join(__dirname, '../locales')).map((name) =>
    path.basename(name, '.json'),
  );

  expect(codes.sort()).toEqual([...textsByLanguage.keys()].sort());
});

describe.each([...textsByLanguage])('%s', (code, texts) => {
  // English exercise names are in the catalog.
  const expectedKeys = new Set(
    code === 'en' ? englishKeys : [...englishKeys, ...EXERCISE_NAME_KEYS],
  );
  const actualKeys = listKeys(texts);

  test('has every key', () => {
    expect([...expectedKeys].filter((key) => !actualKeys.has(key))).toEqual([]);
  });

  test('has no unknown key', () => {
    expect([...actualKeys].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  test('has no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('keeps the placeholders of each text', () => {
    expect([...texts].filter(([key, text]) => !hasEnglishPlaceholders(key, text))).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const formKeys = pluralKeys.flatMap((key) => pluralCategories.map((form) => `${key}_${form}`));

    expect(formKeys.filter((key) => !texts.has(key))).toEqual([]);
  });
});

test('no translation is mostly English', () => {
  const untranslatedCodes = [...textsByLanguage]
    .filter(([code, texts]) => {
      const copiedCount = [...englishTexts].filter(([key, text]) => texts.get(key) === text).length;
      return code !== 'en' && copiedCount / englishTexts.size > MAX_UNTRANSLATED_SHARE;
    })
    .map(([code]) => code);

  expect(untranslatedCodes).toEqual([]);
});
