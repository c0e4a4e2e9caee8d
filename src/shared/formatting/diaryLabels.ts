import type { DiarySummary } from '@/src/shared/domain/diarySummary';
import { formatCount } from './numbers';

const MAX_DERIVED_TITLE_WORD_COUNT = 6;
const MAX_DERIVED_TITLE_LENGTH = 48;

/** Returns the title, else the first words of the text, else the number of photos. */
export function formatDiaryTitle({
  title,
  excerpt,
  photoCount,
}: Pick<DiarySummary, 'title' | 'excerpt' | 'photoCount'>): string {
  if (title.trim()) return title;
  if (!excerpt) return photoCount > 0 ? formatCount(photoCount, 'photo') : 'Untitled';
  const firstWords = excerpt.split(' ', MAX_DERIVED_TITLE_WORD_COUNT).join(' ');
  const derivedTitle = Array.from(firstWords).slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return derivedTitle === excerpt ? excerpt : `${derivedTitle}…`;
}
