import type { DiaryEntry } from './diaryRecords';
import { collapseWhitespace, EXCERPT_LENGTH, type DiarySummary } from './diarySummary';

const LEADING_WORD_COUNT = 3;

interface SearchDocument {
  body: string;
  foldedTitle: string;
  foldedBody: string;
}

/** By entry id. */
export type SearchIndex = Map<string, SearchDocument>;

/** Removes differences of case, accent, character width and apostrophe, which SQLite's LIKE would keep. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'");
}

export function buildSearchIndex(entries: readonly Pick<DiaryEntry, 'id' | 'title' | 'body'>[]): SearchIndex {
  return new Map(
    entries.map((entry) => {
      const body = collapseWhitespace(entry.body);
      return [entry.id, { body, foldedTitle: foldText(entry.title), foldedBody: foldText(body) }];
    }),
  );
}

/** Returns the text from a few words before `term`, or null when the ordinary excerpt serves. */
function buildMatchExcerpt({ body, foldedBody }: SearchDocument, term: string): string | null {
  const matchIndex = foldedBody.indexOf(term);
  if (matchIndex < 0) return null;
  const firstWordIndex = foldedBody.slice(0, matchIndex).split(' ').length - 1 - LEADING_WORD_COUNT;
  if (firstWordIndex <= 0) return null;
  const text = body.split(' ').slice(firstWordIndex).join(' ');
  return `…${Array.from(text.slice(0, 2 * EXCERPT_LENGTH))
    .slice(0, EXCERPT_LENGTH)
    .join('')}`;
}

/** Returns the summaries whose title or text holds every word of `searchText`, in their order. */
export function searchSummaries(
  summaries: readonly DiarySummary[],
  index: SearchIndex,
  searchText: string,
): DiarySummary[] {
  const terms = collapseWhitespace(foldText(searchText)).split(' ');
  return summaries.flatMap((summary) => {
    const document = index.get(summary.id);
    if (!document) return [];
    const { foldedTitle, foldedBody } = document;
    if (!terms.every((term) => foldedTitle.includes(term) || foldedBody.includes(term))) return [];
    return { ...summary, excerpt: buildMatchExcerpt(document, terms[0] ?? '') ?? summary.excerpt };
  });
}
