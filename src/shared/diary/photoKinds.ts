import { msg, t } from '@lingui/core/macro';
import type { PhotoKind } from './diaryRecords';

const PHOTO_KIND_LABELS = { ultrasound: msg`Ultrasound`, belly: msg`Belly`, other: msg`Other` };

export function formatPhotoKind(kind: PhotoKind): string {
  return t(PHOTO_KIND_LABELS[kind]);
}
