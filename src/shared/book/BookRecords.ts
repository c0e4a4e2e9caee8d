import { getActiveBabyNumbers, type Baby } from '@/src/shared/babies/babyRecord';
import type { DiaryEntry, DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { createPregnancy, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { filterByPregnancy } from '@/src/shared/records/recordReferences';
import type { RecordLists } from '@/src/shared/records/recordTypes';

/** What a book is made from. `entries` is in date order. */
export interface BookRecords {
  pregnancy: Pregnancy;
  babies: Baby[];
  entries: DiaryEntry[];
  photos: DiaryPhoto[];
}

/** A book is shared with third parties, so it takes nothing of the pregnancy that is not listed here. */
export function selectBookRecords(records: RecordLists, pregnancyId: string): BookRecords {
  const { pregnancies, babies, entries, photos } = filterByPregnancy(records, pregnancyId);
  if (!pregnancies[0]) throw new Error(`Pregnancy ${pregnancyId} does not exist`);
  const { id, dueDate, basis, lmpDate, endDate, outcome, activeBabies, createdAt, updatedAt } =
    pregnancies[0];
  const pregnancy = createPregnancy({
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
  const activeNumbers = getActiveBabyNumbers(pregnancy);
  return {
    pregnancy,
    babies: babies.filter(({ babyNumber }) => activeNumbers.includes(babyNumber)),
    entries,
    photos,
  };
}
