import type { PhotoKind } from '@/src/shared/diary/diaryRecords';

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  ultrasound: 'Ultrasound',
  belly: 'Belly',
  other: 'Other',
};
