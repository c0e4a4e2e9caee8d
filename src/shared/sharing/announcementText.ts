import type { BabyFields } from '@/src/shared/babies/babyRecord';
import { formatBabyLabel } from '@/src/shared/babies/babyText';
import { formatBirthHeading, listBirthFigures, type BirthFormatOptions } from '@/src/shared/babies/birthText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';

interface AnnouncementText {
  heading: string;
  dateLine: string;
  /** One for each baby that has a time, a weight or a length. */
  figureLines: string[];
}

export function buildAnnouncementText(
  babies: readonly BabyFields[],
  birthDate: IsoDate,
  options: BirthFormatOptions,
): AnnouncementText {
  const hasTwins = babies.length > 1;
  return {
    heading: formatBirthHeading(babies),
    dateLine: formatFullDate(birthDate),
    figureLines: babies.flatMap((baby) => {
      const figures = joinDetails(...listBirthFigures(baby, options).map(({ value }) => value));
      return figures ? joinDetails(hasTwins && formatBabyLabel(baby, true), figures) : [];
    }),
  };
}
