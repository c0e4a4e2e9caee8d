import type { PhotoKind } from './diaryRecords';

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  ultrasound: 'Ultrasound',
  belly: 'Belly',
  other: 'Other',
};
