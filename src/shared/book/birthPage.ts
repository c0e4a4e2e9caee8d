import { t } from '@lingui/core/macro';
import { listActiveBabies } from '@/src/shared/babies/babyRecord';
import { formatBabyLabel } from '@/src/shared/babies/babyText';
import { formatBirthHeading, listBirthFigures } from '@/src/shared/babies/birthText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { BirthPage, BookPreferences } from './Book';
import { findBirthPhoto } from './bookPhotos';
import type { BookRecords } from './BookRecords';
import { describePhoto } from './bookText';
import { EMBLEM } from './illustrations';

/** The most that the portrait takes, in fractions of the text width. Twins need more room below it. */
const MAX_PORTRAIT_HEIGHTS = { single: 0.8, twins: 0.55 };

export function buildBirthPage(
  records: BookRecords,
  birthDate: IsoDate,
  preferences: BookPreferences,
): BirthPage {
  const { pregnancy } = records;
  const babies = listActiveBabies(records.babies, pregnancy);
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
    names: formatBirthHeading(babies),
    dateline: joinDetails(formatFullDate(birthDate), t`born at ${weekLabel}`),
    babies: babies
      .map((baby) => ({
        name: isTwins ? formatBabyLabel(baby, true) : null,
        figures: listBirthFigures(baby, preferences),
      }))
      .filter(({ figures }) => figures.length > 0),
  };
}
