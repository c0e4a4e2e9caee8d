import { foldText } from './foldText';

/** A flag, or a character with its marks, skin tone and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|[\p{M}\u{1f3fb}-\u{1f3ff}\uff9e\uff9f])*/gu;

/** In graphemes. Text without spaces is mostly twice as wide. */
const EXCERPT_LENGTH = 160;
const LEADING_LENGTH = 22;
const UNSPACED_LEADING_LENGTH = 8;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** On Android each `normalize` is a call into Java. */
const foldedLengths = new Map<string, number>();

function getFoldedLength(grapheme: string): number {
  const length = foldedLengths.get(grapheme) ?? foldText(grapheme).length;
  foldedLengths.set(grapheme, length);
  return length;
}

/** Returns the index of the grapheme that folds to `foldedIndex`. */
function findGraphemeIndex(graphemes: readonly string[], foldedIndex: number): number {
  let foldedLength = 0;
  return graphemes.findIndex((grapheme) => {
    foldedLength += getFoldedLength(grapheme);
    return foldedLength > foldedIndex;
  });
}

function findExcerptStart(graphemes: readonly string[], matchIndex: number): number {
  const spaceIndex = graphemes.indexOf(' ', Math.max(matchIndex - LEADING_LENGTH, 0));
  if (spaceIndex < 0 || spaceIndex >= matchIndex) return Math.max(matchIndex - UNSPACED_LEADING_LENGTH, 0);
  return matchIndex <= LEADING_LENGTH ? 0 : spaceIndex + 1;
}

/** Returns a part of `text` that starts shortly before `foldedIndex`, which is an index in `foldText(text)`. */
export function buildExcerpt(text: string, foldedIndex: number): string {
  const graphemes = splitGraphemes(text);
  const startIndex = findExcerptStart(graphemes, findGraphemeIndex(graphemes, foldedIndex));
  const endIndex = startIndex + EXCERPT_LENGTH;
  const excerpt = graphemes.slice(startIndex, endIndex).join('');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < graphemes.length ? '…' : ''}`;
}

/** Returns, for each index of `foldedText`, whether it lies in one of `terms`. */
function flagMatches(foldedText: string, terms: readonly string[]): boolean[] {
  const flags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let index = foldedText.indexOf(term); index >= 0; index = foldedText.indexOf(term, index + 1)) {
      flags.fill(true, index, index + term.length);
    }
  }
  return flags;
}

/** Splits `text` at the edges of each of the folded `terms`, and never inside a grapheme. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  const flags = flagMatches(foldText(text), terms);
  const segments: TextSegment[] = [];
  let foldedIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    const length = getFoldedLength(grapheme);
    const lastSegment = segments.at(-1);
    const isMatch = flags.slice(foldedIndex, foldedIndex + length).includes(true);
    if (lastSegment && (length === 0 || lastSegment.isMatch === isMatch)) lastSegment.text += grapheme;
    else segments.push({ text: grapheme, isMatch });
    foldedIndex += length;
  }
  return segments;
}
