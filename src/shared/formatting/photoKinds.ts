import type { PhotoKind } from '@/src/shared/domain/records';

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  ultrasound: 'Ultrasound',
  belly: 'Belly',
  other: 'Other',
};
