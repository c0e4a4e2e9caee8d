import { countCharacters } from '@/src/shared/i18n/textInput';

/** Chinese, Japanese and Korean characters and emoji, which are about twice as wide as a Latin letter. */
const WIDE_CHARACTER = /[\u2e80-\u{10ffff}]/gu;

/** Returns the font size, in points, at which `title` fits below the cover's picture. */
export function getCoverTitleSize(title: string): number {
  const columnCount = countCharacters(title) + (title.match(WIDE_CHARACTER)?.length ?? 0);
  if (columnCount <= 26) return 41;
  if (columnCount <= 40) return 34;
  return columnCount <= 60 ? 28 : 22;
}
