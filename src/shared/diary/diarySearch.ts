import { collapseWhitespace } from '@/src/shared/i18n/textFormat';
import { foldText } from '@/src/shared/search/foldText';
import { buildExcerpt } from '@/src/shared/search/matchText';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { DiaryEntry } from './diaryRecords';
import type { DiarySummary } from './diarySummary';

interface SearchDocument {
  body: string;
  foldedTitle: string;
  foldedBody: string;
}

/** By entry id. */
export type SearchIndex = Map<string, SearchDocument>;

export async function buildSearchIndex(
  entries: readonly Pick<DiaryEntry, 'id' | 'title' | 'body'>[],
): Promise<SearchIndex> {
  const index: SearchIndex = new Map();
  for (const entry of entries) {
    await yieldIfBusy();
    const body = collapseWhitespace(entry.body);
    index.set(entry.id, { body, foldedTitle: foldText(entry.title), foldedBody: foldText(body) });
  }
  return index;
}

/** Returns the summaries whose title or text holds each of the folded `terms`, in their order. */
export function searchSummaries(
  summaries: readonly DiarySummary[],
  index: SearchIndex,
  terms: readonly string[],
): DiarySummary[] {
  return summaries.filter(({ id }) => {
    const document = index.get(id);
    return (
      document &&
      terms.every((term) => document.foldedTitle.includes(term) || document.foldedBody.includes(term))
    );
  });
}

/** Returns the text around a match, preferring a term that the title does not show. Call it for visible rows only. */
export function buildMatchExcerpt(index: SearchIndex, entryId: string, terms: readonly string[]): string {
  const document = index.get(entryId);
  if (!document) return '';
  const { body, foldedTitle, foldedBody } = document;
  const bodyTerms = terms.filter((term) => foldedBody.includes(term));
  const term = bodyTerms.find((candidate) => !foldedTitle.includes(candidate)) ?? bodyTerms[0];
  return buildExcerpt(body, term === undefined ? 0 : foldedBody.indexOf(term));
}
