/** The code points of zero in the Arabic, Persian, Devanagari, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x0e50, 0xff10];
const DECIMAL_SEPARATOR_PATTERN = /[,٫．，]/g;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.\s'’٬，]\d{3})+)$/;

/** Returns `text` with the digits of any supported keyboard replaced by 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(/\D/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses an unsigned number with a decimal point or comma. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const normalizedText = toAsciiDigits(text.trim()).replace(DECIMAL_SEPARATOR_PATTERN, '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Parses an unsigned integer with optional grouping separators. Returns null for any other `text`. */
export function parseInteger(text: string): number | null {
  const normalizedText = toAsciiDigits(text.trim());
  return INTEGER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/\D/g, '')) : null;
}
