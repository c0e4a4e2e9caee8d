const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_CHARACTER = /[^ -~]/gu;

/** The Arabic decimal and thousands separators, which belong with Arabic-Indic digits. */
const ASCII_SEPARATORS: Record<string, string> = { '\u066B': '.', '\u066C': ',' };

/** Unicode encodes the digits of every script as a consecutive run from 0 to 9. */
function getDigitValue(codePoint: number): number {
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

function convertCharacter(character: string): string {
  if (DECIMAL_DIGIT.test(character)) return String(getDigitValue(character.codePointAt(0) ?? 0));
  return ASCII_SEPARATORS[character] ?? character;
}

/**
 * Replaces the digits of any script with 0–9, which the messages use. This does not rely on the `numberingSystem`
 * option of `Intl`, which Hermes ignores on iOS.
 */
export function convertToAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, convertCharacter);
}
