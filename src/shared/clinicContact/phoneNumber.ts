import { normalizeNumberText } from '@/src/shared/i18n/numberParsing';

const EXTENSION_SEPARATOR = / ?(?:extension|ext|x|内線)\.? ?/;
const LABEL = /^(tel|phone)[.:]? ?/;
/** The "(0)" in "+44 (0)20" is dialed only without the country code. */
const TRUNK_PREFIX = /^(\+\d+) ?\(0\)/;
const PUNCTUATION = /[ ().\/\-\u2010-\u2015\u2212\u30FC]/g;
/** E.164 allows 15 digits. */
const DIALABLE_NUMBER = /^\+?\d{3,15}(,\d+)?$/;

/** Returns `text` as a `tel:` URI takes it, with an extension after a pause. Returns null unless it is one number. */
export function getDialableNumber(text: string): string | null {
  const number = normalizeNumberText(text)
    .replace(LABEL, '')
    .replace(TRUNK_PREFIX, '$1')
    .replace(EXTENSION_SEPARATOR, ',')
    .replace(PUNCTUATION, '');
  return DIALABLE_NUMBER.test(number) ? number : null;
}
