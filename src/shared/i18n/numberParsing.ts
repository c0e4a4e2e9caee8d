const DECIMAL_DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Comma, Arabic decimal separator and comma, ideographic comma and full stop, and middle dot. */
const POINT_VARIANTS = /[,\u066B\u060C\u3001\u3002\u00B7]/g;
/** Whitespace, apostrophes and the Arabic and Adlam thousands separators. */
const SPACE_VARIANTS = /[\s'\u2019\u066C\u2E41]+/g;

const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([. ]\d{3})+$/;

/** Unicode encodes the digits of every script as a consecutive run from 0 to 9. */
function getDigitValue(codePoint: number): number {
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

function convertToAsciiDigit(character: string): string {
  return DECIMAL_DIGIT.test(character) ? String(getDigitValue(character.codePointAt(0) ?? 0)) : character;
}

/** Returns `text` in lower case, with ASCII digits, "." for any point or comma, and " " for any other separator. */
export function normalizeNumberText(text: string): string {
  return Array.from(text.normalize('NFKC'), convertToAsciiDigit)
    .join('')
    .replace(DIRECTION_MARKS, '')
    .replace(POINT_VARIANTS, '.')
    .replace(SPACE_VARIANTS, ' ')
    .trim()
    .toLowerCase();
}

/** Reads the point in normalized `text` as a decimal separator. Returns null for anything but one number. */
export function parseDecimal(text: string): number | null {
  return DECIMAL_NUMBER.test(text) ? Number(text) : null;
}

/** Reads points and spaces in normalized `text` as thousands separators. Returns null for "1.2". */
export function parseInteger(text: string): number | null {
  if (GROUPED_INTEGER.test(text)) return Number(text.replace(/\D/g, ''));
  return /^-?\d+$/.test(text) ? Number(text) : null;
}
