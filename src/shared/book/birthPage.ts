import { t } from '@lingui/core/macro';
import { getActiveBabyNumbers, getBabyFields, type BabyFields } from '@/src/shared/babies/babyRecord';
import { formatBabyLabel, formatBabyNames } from '@/src/shared/babies/babyText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatTime } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { formatLength } from '@/src/shared/measures/measureText';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { formatWeight } from '@/src/shared/weights/weightText';
import type { BirthPage, BookPreferences } from './Book';
import { findBirthPhoto } from './bookPhotos';
import type { BookRecords } from './BookRecords';
import { describePhoto } from './bookText';
import { EMBLEM } from './illustrations';

/** The most that the portrait takes, in fractions of the text width. Twins need more room below it. */
const MAX_PORTRAIT_HEIGHTS = { single: 0.8, twins: 0.55 };

function listFigures(
  { birthTime, birthWeightGrams, birthLengthCm }: BabyFields,
  { weightUnit, uses24HourClock }: BookPreferences,
): BirthPage['babies'][number]['figures'] {
  const weight = birthWeightGrams && formatWeight({ subject: 'baby', value: birthWeightGrams }, weightUnit);
  return [
    { value: birthTime && formatTime(birthTime, uses24HourClock), label: t`time` },
    { value: weight, label: t`weight` },
    { value: birthLengthCm && formatLength(birthLengthCm, weightUnit), label: t`length` },
  ].flatMap(({ value, label }) => (value ? { value, label } : []));
}

export function buildBirthPage(
  records: BookRecords,
  birthDate: IsoDate,
  preferences: BookPreferences,
): BirthPage {
  const { pregnancy } = records;
  const babies = getActiveBabyNumbers(pregnancy).map((babyNumber) =>
    getBabyFields(records.babies, pregnancy.id, babyNumber),
  );
  const isTwins = babies.length > 1;
  const photo = findBirthPhoto(records);
  const maxHeight = MAX_PORTRAIT_HEIGHTS[isTwins ? 'twins' : 'single'];
  const weekLabel = formatWeekLabel(pregnancy, birthDate);
  return {
    type: 'birth',
    id: 'birth',
    title: t`Welcome`,
    photo: photo && {
      ...photo,
      description: describePhoto(photo),
      widthFraction: Math.min((maxHeight * photo.width) / photo.height, 1),
    },
    illustration: EMBLEM,
    names: formatBabyNames(babies) || (isTwins ? t`Little ones` : t`Little one`),
    dateline: joinDetails(formatFullDate(birthDate), t`born at ${weekLabel}`),
    babies: babies
      .map((baby) => ({
        name: isTwins ? formatBabyLabel(baby, true) : null,
        figures: listFigures(baby, preferences),
      }))
      .filter(({ figures }) => figures.length > 0),
  };
}
