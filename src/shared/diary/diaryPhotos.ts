import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { ImageSize } from '@/src/shared/services/photoServices';
import type { DiaryEntry, DiaryPhoto, PhotoKind } from './diaryRecords';

const MAX_LONG_EDGE = 1600;

export type GalleryKind = Exclude<PhotoKind, 'other'>;

/** Selects the photos of one entry or of one gallery. */
export type PhotoFilter = { entryId: string } | { kind: GalleryKind };

export interface DiaryEntryWithPhotos extends DiaryEntry {
  photos: DiaryPhoto[];
}

/** A photo with the date of its entry. */
export interface DatedPhoto extends DiaryPhoto {
  date: IsoDate;
}

/** Returns the size at which an image is stored: the same aspect ratio, and never larger than the original. */
export function getStoredPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(MAX_LONG_EDGE / Math.max(width, height), 1);
  return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
}
