import type { DiaryEntry, DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

/** What a book is made from. `entries` is in date order. */
export interface BookRecords {
  pregnancy: Pregnancy;
  entries: DiaryEntry[];
  photos: DiaryPhoto[];
}
