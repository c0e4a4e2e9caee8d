import { collapseWhitespace } from '@/src/shared/i18n/textFormat';

const NARROW_CHARACTER = /[ a-ln-vx-z\d.,:;'’?!()/-]/;
const WIDE_WIDTH_EM = 1.05;
const NARROW_WIDTH_EM = 0.52;

/** A high estimate for a sans-serif font. Every character that is not known to be narrow counts as an ideograph. */
function getCharacterWidth(character: string): number {
  return NARROW_CHARACTER.test(character) ? NARROW_WIDTH_EM : WIDE_WIDTH_EM;
}

/** Returns the width in em. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Returns `text` on one line, and ends it with "…" where it would exceed `maxWidthEm`. */
export function truncateText(text: string, maxWidthEm: number): string {
  const line = collapseWhitespace(text);
  if (estimateTextWidth(line) <= maxWidthEm) return line;
  let width = WIDE_WIDTH_EM;
  const characters = Array.from(line).filter(
    (character) => (width += getCharacterWidth(character)) <= maxWidthEm,
  );
  return `${characters.join('').trimEnd()}…`;
}
