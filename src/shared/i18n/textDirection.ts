/** Hebrew, Arabic and the other right-to-left scripts, and the right-to-left mark. */
export const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
const ISOLATED_RUN = /\u2068[^\u2069]*\u2069/g;

const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Wraps right-to-left `text` so that it neither reorders its neighbors nor sets the direction of its line. Any other
 * text, and text that is already isolated, is returned unchanged.
 */
export function isolateText(text: string): string {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text.replace(ISOLATED_RUN, ''))) return text;
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
