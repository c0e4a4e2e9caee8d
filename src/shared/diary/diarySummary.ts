import type { DiaryEntry, DiaryPhoto } from './diaryRecords';

/** In code points. */
export const EXCERPT_LENGTH = 160;

export type SummaryPhoto = Pick<DiaryPhoto, 'fileName' | 'kind' | 'width' | 'height'>;

/** What a list shows of an entry. */
export interface DiarySummary extends Pick<DiaryEntry, 'id' | 'date' | 'title' | 'isExcludedFromBook'> {
  /** A short part of the text, on one line. */
  excerpt: string;
  photos: SummaryPhoto[];
  photoCount: number;
  /** The first photo, or null for an entry without photos. */
  thumbnailFileName: string | null;
}
