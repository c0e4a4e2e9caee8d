import { t } from '@lingui/core/macro';

/** "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.reduce((list, item, index) => {
    if (index === 0) return item;
    return index === items.length - 1 ? t`${list} and ${item}` : t`${list}, ${item}`;
  }, '');
}

/** Joins whole sentences into a paragraph. Not every language separates them with a space. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences.reduce((paragraph, sentence) => (paragraph ? t`${paragraph} ${sentence}` : sentence), '');
}
