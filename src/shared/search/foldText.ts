/** Marks that a writer may omit. The vowel signs of Indic scripts and Thai, and kana voicing marks, are letters. */
const OPTIONAL_MARK_RANGES = [
  /[\u0300-\u036f\u0483-\u0489\u1ab0-\u1aff\u1dc0-\u1dff]/, // Latin, Greek and Cyrillic accents
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/, // Hebrew points
  /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u08ca-\u08ff\u0640]/, // Arabic vowel marks and the tatweel
  /[\u0711\u0730-\u074a\u07eb-\u07f3\u135d-\u135f]/, // Syriac, N'Ko and Ethiopic marks
  /[\u093c\u09bc\u0a3c\u0abc\u0b3c\u0c3c\u0cbc]/, // The nukta of Indic scripts
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/, // Invisible format characters
];
const OPTIONAL_MARK_PATTERN = new RegExp(OPTIONAL_MARK_RANGES.map(({ source }) => source).join('|'), 'g');

/** Upper-case variants that Unicode does not decompose, by their replacement. */
const LETTER_VARIANTS = {
  AE: 'Æ',
  B: 'Ɓ',
  D: 'ĐÐƉƊ',
  E: 'ƏƎƐ',
  G: 'Ǥ',
  H: 'Ħ',
  I: 'Ɨ',
  K: 'Ƙ',
  L: 'Ł',
  N: 'ŊƝ',
  O: 'ØƆ',
  OE: 'Œ',
  T: 'Ŧ',
  TH: 'Þ',
  U: 'Ʉ',
  Y: 'Ƴ',
  Г: 'Ґ',
  "'": '‘’ʻʼ\u05f3',
  '"': '“”„\u05f4',
  '-': '‐–—\u05be',
  '\u05db': '\u05da', // Hebrew final kaf, mem, nun, pe and tsadi
  '\u05de': '\u05dd',
  '\u05e0': '\u05df',
  '\u05e4': '\u05e3',
  '\u05e6': '\u05e5',
  '\u0627': '\u0671', // Arabic and Persian forms of alef, kaf, heh and yeh
  '\u0643': '\u06a9',
  '\u0647': '\u0629\u06c1\u06d5',
  '\u064a': '\u0649\u06cc',
  '\u0902': '\u0901', // Devanagari candrabindu, often typed as anusvara
};

/** The zeros of Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Burmese and Khmer. */
const DIGIT_ZEROS = '٠۰०০੦૦୦௦౦೦൦๐໐༠၀០';
const KANA_COUNT = 86;

/** Pairs `count` consecutive characters from `firstVariant` with those from `firstReplacement`. */
function pairRanges(firstVariant: string, firstReplacement: string, count: number): [string, string][] {
  return Array.from({ length: count }, (_value, offset) => [
    String.fromCharCode(firstVariant.charCodeAt(0) + offset),
    String.fromCharCode(firstReplacement.charCodeAt(0) + offset),
  ]);
}

const REPLACEMENTS = new Map([
  ...Object.entries(LETTER_VARIANTS).flatMap(([replacement, variants]) =>
    Array.from(variants, (variant): [string, string] => [variant, replacement]),
  ),
  ...Array.from(DIGIT_ZEROS).flatMap((zero) => pairRanges(zero, '0', 10)),
  ...pairRanges('ァ', 'ぁ', KANA_COUNT),
]);
const VARIANT_PATTERN = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/**
 * Removes the differences that a reader ignores: case, optional marks, width and letter variants. Each character folds
 * to the same length wherever it stands, so an index in the result can be traced back to `text`.
 */
export function foldText(text: string): string {
  // Lower case first turns ẞ into ß. Upper case then unifies ß with ss, ı with i, and ς with σ.
  return text
    .normalize('NFKD')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .toLowerCase()
    .toUpperCase()
    .replace(VARIANT_PATTERN, (variant) => REPLACEMENTS.get(variant) ?? variant);
}

/** Returns the folded words of `searchText`. */
export function parseSearchTerms(searchText: string): string[] {
  return foldText(searchText).match(/\S+/g) ?? [];
}
