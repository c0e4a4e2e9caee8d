import { RIGHT_TO_LEFT_CHARACTER } from '@/src/shared/i18n/textDirection';

export type TextDirection = 'ltr' | 'rtl';

/** Consecutive paragraphs of one direction. */
export interface DirectionalBlock {
  text: string;
  direction: TextDirection;
}

const LETTER = /\p{L}/u;

/** Blank lines stay before the next paragraph, since platforms differ on whether a trailing one is drawn. */
const PARAGRAPH_BREAK = /(?<=[^\n])\n/;

/** Returns the direction of the first letter, or null for text without letters. */
export function getTextDirection(text: string): TextDirection | null {
  const letter = LETTER.exec(text)?.[0];
  if (letter === undefined) return null;
  return RIGHT_TO_LEFT_CHARACTER.test(letter) ? 'rtl' : 'ltr';
}

/** Splits `text` at each line break where the direction changes. A paragraph without letters joins its neighbor. */
export function splitByDirection(text: string): DirectionalBlock[] {
  const blocks: DirectionalBlock[] = [];
  for (const paragraph of text.split(PARAGRAPH_BREAK)) {
    const lastBlock = blocks.at(-1);
    const direction = getTextDirection(paragraph) ?? lastBlock?.direction ?? getTextDirection(text) ?? 'ltr';
    if (lastBlock?.direction === direction) lastBlock.text += `\n${paragraph}`;
    else blocks.push({ text: paragraph, direction });
  }
  return blocks;
}
