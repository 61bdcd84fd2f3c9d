import { isolateText, joinDetails } from '../bidi';
import { activateLanguage } from '../i18n';

describe('in a left-to-right language', () => {
  beforeAll(() => activateLanguage('en'));

  test('joinDetails separates the parts with a dot', () => {
    expect(joinDetails(['Pull day', '5,320 kg'])).toBe('Pull day · 5,320 kg');
  });

  test('joinDetails omits empty parts', () => {
    expect(joinDetails([false, '3 km', '', null, undefined])).toBe('3 km');
  });

  test('isolateText returns the text unchanged', () => {
    expect(isolateText('@noor.lifts')).toBe('@noor.lifts');
  });
});

describe('in a right-to-left language', () => {
  beforeAll(() => activateLanguage('ar'));

  test('joinDetails starts each part with a right-to-left mark', () => {
    expect(joinDetails(['89%', '3'])).toBe('\u200f89% · \u200f3');
  });

  test('isolateText isolates each line', () => {
    expect(isolateText('Pause.\n\n@noor')).toBe('\u2068Pause.\u2069\n\n\u2068@noor\u2069');
  });
});
