import { getActiveBabyNumbers, type Baby } from '@/src/shared/babies/babyRecord';
import { getBookDesignFields, type BookDesignFields } from '@/src/shared/bookDesign/bookDesignRecord';
import type { DiaryEntry, DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { createPregnancy, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { RecordLists } from '@/src/shared/records/recordTypes';

/** The only record types that a book reads. */
export type BookSource = Pick<RecordLists, 'pregnancies' | 'babies' | 'entries' | 'photos' | 'bookDesigns'>;

/** What a book is made from. `entries` is in date order. */
export interface BookRecords {
  pregnancy: Pregnancy;
  babies: Baby[];
  entries: DiaryEntry[];
  photos: DiaryPhoto[];
  design: BookDesignFields;
}

function omitPrivateFields(pregnancy: Pregnancy): Pregnancy {
  const { id, dueDate, basis, lmpDate, endDate, outcome, activeBabies, createdAt, updatedAt } = pregnancy;
  return createPregnancy({
    id,
    dueDate,
    basis,
    lmpDate,
    endDate,
    outcome,
    activeBabies,
    createdAt,
    updatedAt,
  });
}

/** A book is shared with third parties, so its pages and its metadata take nothing that this does not return. */
export function selectBookRecords(source: BookSource, pregnancyId: string): BookRecords {
  const pregnancy = source.pregnancies.find(({ id }) => id === pregnancyId);
  if (!pregnancy) throw new Error(`Pregnancy ${pregnancyId} does not exist`);
  const babyNumbers = getActiveBabyNumbers(pregnancy);
  const entries = source.entries.filter(
    (entry) => entry.pregnancyId === pregnancyId && !entry.isExcludedFromBook,
  );
  const entryIds = new Set(entries.map(({ id }) => id));
  return {
    pregnancy: omitPrivateFields(pregnancy),
    babies: source.babies.filter(
      (baby) => baby.pregnancyId === pregnancyId && babyNumbers.includes(baby.babyNumber),
    ),
    entries,
    photos: source.photos.filter(({ entryId }) => entryIds.has(entryId)),
    design: getBookDesignFields(source.bookDesigns, pregnancyId),
  };
}
