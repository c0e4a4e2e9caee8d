import { msg, plural, t } from '@lingui/core/macro';
import { dismissToast, showToast } from '@/src/shared/stores/toastStore';
import type { PhotoKind } from './diaryRecords';

const PHOTO_KIND_LABELS = { ultrasound: msg`Ultrasound`, belly: msg`Belly`, other: msg`Other` };

export function formatPhotoKind(kind: PhotoKind): string {
  return t(PHOTO_KIND_LABELS[kind]);
}

/** Offers `kind` for `photoCount` more photos in a toast. For 0 it withdraws an earlier offer. */
export function offerKindForRest(kind: PhotoKind, photoCount: number, onAccept: () => void): void {
  if (photoCount === 0) return dismissToast();
  const kindName = formatPhotoKind(kind);
  showToast(
    plural(photoCount, {
      one: `Mark # more photo “${kindName}” too?`,
      other: `Mark # more photos “${kindName}” too?`,
    }),
    { action: { label: t`Yes`, onPress: onAccept } },
  );
}
