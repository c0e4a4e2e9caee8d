import { convertToAsciiDigits } from './digits';

const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Comma, Arabic comma, ideographic comma and full stop, and middle dot. */
const POINT_VARIANTS = /[,\u060C\u3001\u3002\u00B7]/g;
/** Whitespace, apostrophes and the Adlam thousands separator. */
const SPACE_VARIANTS = /[\s'\u2019\u2E41]+/g;

const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([. ]\d{3})+$/;

/** Returns `text` in lower case, with ASCII digits, "." for any point or comma, and " " for any other separator. */
export function normalizeNumberText(text: string): string {
  return convertToAsciiDigits(text.normalize('NFKC'))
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
