const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/gu;

/** Removes NUL, at which SQLite on iOS truncates text, and lone surrogates, which UTF-8 cannot encode. */
export function sanitizeText(text: string): string {
  return text.replace(NUL_OR_LONE_SURROGATE, '');
}

/** Counts Unicode code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
