import { parseDecimal, parseInteger } from '../numberInput';

describe('parseDecimal', () => {
  test.each([
    ['72.5', 72.5],
    ['72,5', 72.5],
    [' 101.25 ', 101.25],
    ['.5', 0.5],
    ['80.', 80],
    ['0', 0],
    ['٧٢٫٥', 72.5],
    ['۷۲.۵', 72.5],
    ['७२.५', 72.5],
    ['๗๒.๕', 72.5],
    ['７２．５', 72.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', '.', '7,2,5', '-5', '1e3', '0x10', '80 kg', '7 2'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseInteger', () => {
  test.each(['1250', '1,250', '1.250', '1 250', '1\u202f250', '1’250', '١٬٢٥٠'])(
    'reads "%s" as 1250',
    (text) => {
      expect(parseInteger(text)).toBe(1250);
    },
  );

  test.each(['', '12.5', '1,25', '0,250', '1250,000', '-3'])('refuses "%s"', (text) => {
    expect(parseInteger(text)).toBeNull();
  });
});
