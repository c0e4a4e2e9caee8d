import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import { buildBellySequence } from './bellySequence';
import { buildBirthPage } from './birthPage';
import type { Book, BookFront, BookPreferences, BookSection } from './Book';
import { listIncludedParts } from './bookParts';
import type { BookRecords } from './BookRecords';
import { formatDefaultTitle, formatMonthSpan, formatOutcomeLine } from './bookText';
import { buildChapters } from './chapters';
import { CRESCENT, EMBLEM } from './illustrations';

/** The belly sequence and the birth page lie between the last month and what came after the birth. */
export function buildSections(records: BookRecords, preferences: BookPreferences): BookSection[] {
  const { endDate } = records.pregnancy;
  const parts = listIncludedParts(records, preferences);
  const chapters = buildChapters(records, parts.includes('drawings'));
  return [
    ...chapters.filter(({ id }) => id !== 'afterBirth'),
    ...(parts.includes('belly') ? [buildBellySequence(records)] : []),
    ...(parts.includes('birth') && endDate ? [buildBirthPage(records, endDate, preferences)] : []),
    ...chapters.filter(({ id }) => id === 'afterBirth'),
  ];
}

export function buildBookFront(records: BookRecords): BookFront {
  const { pregnancy, entries, design } = records;
  const isQuiet = !getPregnancyPolicy(pregnancy).isBabyVisible;
  return {
    title: design.title.trim() || formatDefaultTitle(records),
    isQuiet,
    monthSpan: formatMonthSpan(entries),
    outcomeLine: formatOutcomeLine(pregnancy),
    dedication: design.dedication.trim(),
    emblem: isQuiet ? CRESCENT : EMBLEM,
  };
}

export function buildBook(records: BookRecords, preferences: BookPreferences): Book {
  return { ...buildBookFront(records), sections: buildSections(records, preferences) };
}
