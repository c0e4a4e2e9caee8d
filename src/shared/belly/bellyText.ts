import { t } from '@lingui/core/macro';
import { formatSpokenEntryDate, formatDateGap } from '@/src/shared/diary/diaryLabels';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { getPhotoAge, isTakenInPregnancy, type BellyPhoto } from './bellyPhotos';

/** "12 weeks apart", and for two pregnancies "Week 24, both times" or "Then and now". */
export function formatPairTitle(leftPhoto: BellyPhoto, rightPhoto: BellyPhoto): string {
  if (leftPhoto.pregnancy.id === rightPhoto.pregnancy.id)
    return formatDateGap(leftPhoto.date, rightPhoto.date);
  const { week } = getPhotoAge(rightPhoto);
  const isSameWeek = week === getPhotoAge(leftPhoto).week && isTakenInPregnancy(rightPhoto);
  return isSameWeek ? t`Week ${week}, both times` : t`Then and now`;
}

/** Both photos and their title, for a screen reader. */
export function formatSpokenPair(leftPhoto: BellyPhoto, rightPhoto: BellyPhoto): string {
  return joinLabels(
    formatPairTitle(leftPhoto, rightPhoto),
    ...[leftPhoto, rightPhoto].map(({ pregnancy, date }) => formatSpokenEntryDate(pregnancy, date)),
  );
}
