import { enGB } from 'date-fns/locale/en-GB';

import { buildSet } from '../../../test/builders/rows';
import { createDateFormatters } from '../dateFormatters';
import { activateLanguage, i18n } from '../i18n';
import { createNumberFormatters } from '../numberFormatters';

activateLanguage('en');
const t = i18n.getFixedT('en');
const numbers = createNumberFormatters('en-GB', t);
const dates = createDateFormatters('en-GB', enGB, t);

describe('numbers', () => {
  test("use the locale's separators", () => {
    expect(createNumberFormatters('de', t).formatNumber(1250.5)).toBe('1.250,5');
  });

  test('have no grouping in a field', () => {
    expect(createNumberFormatters('de', t).formatInput(1250.25)).toBe('1250,25');
  });

  test.each([
    [0.26, '+0.3'],
    [-0.26, '−0.3'],
    [-0.04, '0.0'],
  ])('show the change %d as %s', (value, expected) => {
    expect(numbers.formatSigned(value)).toBe(expected);
  });

  test('keep the sign in front of the digits in Arabic', () => {
    expect(createNumberFormatters('ar-u-nu-latn', t).formatSigned(-0.5)).toBe('\u200e−0.5');
  });

  test('keep two decimals of a set in the unit it was typed in', () => {
    expect(numbers.formatSetWeight(buildSet(101.25, 5), 'kg')).toBe('101.25\u00a0kg');
  });

  test('keep one decimal of a converted set', () => {
    expect(numbers.formatSetWeight(buildSet(61.23497, 5, { enteredUnit: 'lb' }), 'kg')).toBe(
      '61.2\u00a0kg',
    );
  });

  test('round a volume to an integer', () => {
    expect(numbers.formatVolume(2800, 'lb')).toBe('6,173\u00a0lb');
  });
});

describe('dates', () => {
  test.each([
    ['2027-06-12', 'Today'],
    ['2027-06-11', 'Yesterday'],
    ['2027-06-06', 'Sunday'],
    ['2027-06-05', '5 Jun'],
    ['2026-06-12', '12 Jun 2026'],
  ])('on 2027-06-12, %s is "%s"', (date, expected) => {
    expect(dates.formatRelativeDay(date, '2027-06-12')).toBe(expected);
  });

  test.each([
    [30_000, '30 s'],
    [2_700_000, '45 min'],
    [3_590_000, '1 h'],
    [4_320_000, '1 h 12 min'],
  ])('a duration of %d ms is "%s"', (durationMs, expected) => {
    expect(dates.formatDuration(durationMs)).toBe(expected);
  });

  test.each([
    [-1, '0:00'],
    [177, '2:57'],
    [3777, '1:02:57'],
  ])('a timer at %d s shows %s', (seconds, expected) => {
    expect(dates.formatClock(seconds)).toBe(expected);
  });

  test('an instant after now, from a fast clock, is "Just now"', () => {
    expect(dates.formatTimeAgo(90_000, 0)).toBe('Just now');
  });
});

describe('numbers on Hermes for iOS', () => {
  const { NumberFormat } = Intl;

  beforeEach(() => {
    jest.spyOn(Intl, 'NumberFormat').mockImplementation(
      (locale, options) =>
        new NumberFormat(String(locale).replace('-u-nu-latn', ''), {
          ...options,
          roundingMode: 'halfEven',
        }),
    );
  });
  afterEach(() => jest.restoreAllMocks());

  test('round a tie away from zero', () => {
    expect(createNumberFormatters('en', t).formatWeight(101.25, 'kg')).toBe('101.3\u00a0kg');
  });

  test('have Latin digits and separators in Arabic', () => {
    expect(createNumberFormatters('ar-EG-u-nu-latn', t).formatNumber(1250.5)).toBe('1,250.5');
  });
});
