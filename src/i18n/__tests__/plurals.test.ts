import type * as i18nModule from '../i18n';

const nativePluralRules = Intl.PluralRules;

/** Loads the module as Hermes does, where Intl.PluralRules does not exist. */
function loadWithoutPluralRules(): typeof i18nModule {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  return jest.requireActual('../i18n');
}

afterEach(() => Object.assign(Intl, { PluralRules: nativePluralRules }));

test.each([
  ['ru', 3, 'few'],
  ['ru', 21, 'one'],
  ['ar', 2, 'two'],
  ['pt-BR', 0, 'one'],
  ['zh-Hans', 1, 'other'],
] as const)('without native plural rules, %s puts %d in the form "%s"', (code, count, expected) => {
  const { activateLanguage } = loadWithoutPluralRules();

  activateLanguage(code);

  expect(new Intl.PluralRules(code).select(count)).toBe(expected);
});

test('only the active language is loaded', () => {
  const { activateLanguage, i18n } = loadWithoutPluralRules();

  activateLanguage('de');

  expect(Object.keys(i18n.store.data)).toEqual(['de']);
});
