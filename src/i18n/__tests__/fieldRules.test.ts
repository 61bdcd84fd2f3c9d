import { activateLanguage, i18n } from '../i18n';
import { createFieldRules } from '../useFieldRules';
import { getFormatters } from '../useFormatters';

activateLanguage('en');
const rules = createFieldRules(i18n.getFixedT('en'), getFormatters('en'));
const RANGE = { min: 30, max: 300 };

test.each(['30', '72,5', '300'])('a decimal field accepts "%s"', (text) => {
  expect(rules.decimal(RANGE).isValidSync(text)).toBe(true);
});

test.each([
  ['', 'Fill in this field.'],
  ['7,2,5', 'Enter a number.'],
  ['300.1', 'Enter a value from 30 to 300.'],
])('a decimal field answers "%s" with "%s"', (text, expected) => {
  expect(() => rules.decimal(RANGE).validateSync(text)).toThrow(expected);
});

test('an optional field accepts no text', () => {
  expect(rules.decimal(RANGE, { isOptional: true }).isValidSync('')).toBe(true);
});

test('an integer field refuses a fraction', () => {
  expect(() => rules.integer(RANGE).validateSync('72.5')).toThrow('Enter a whole number.');
});

test('a weight field states its limits in pounds, rounded inward', () => {
  expect(() => rules.weight(RANGE, 'lb').validateSync('66.1')).toThrow(
    'Enter a value from 66.2 to 661.3.',
  );
});

test('a text field refuses only spaces', () => {
  expect(() => rules.text(10).validateSync('   ')).toThrow('Fill in this field.');
});
