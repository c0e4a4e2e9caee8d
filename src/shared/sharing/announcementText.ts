import { t } from '@lingui/core/macro';
import type { BabyFields } from '@/src/shared/babies/babyRecord';
import { formatBabyLabel, formatBabyNames } from '@/src/shared/babies/babyText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatTime } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { formatLength } from '@/src/shared/measures/measureText';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { formatWeight } from '@/src/shared/weights/weightText';

interface AnnouncementText {
  heading: string;
  dateLine: string;
  /** One for each baby that has a time, a weight or a length. */
  figureLines: string[];
}

interface FormatOptions {
  weightUnit: WeightUnit;
  uses24HourClock: boolean;
}

function formatFigures(baby: BabyFields, { weightUnit, uses24HourClock }: FormatOptions): string {
  const { birthTime, birthWeightGrams: value, birthLengthCm } = baby;
  return joinDetails(
    birthTime && formatTime(birthTime, uses24HourClock),
    value !== null && formatWeight({ subject: 'baby', value }, weightUnit),
    birthLengthCm !== null && formatLength(birthLengthCm, weightUnit),
  );
}

export function buildAnnouncementText(
  babies: readonly BabyFields[],
  birthDate: IsoDate,
  options: FormatOptions,
): AnnouncementText {
  const hasTwins = babies.length > 1;
  return {
    heading: formatBabyNames(babies) || (hasTwins ? t`Little ones` : t`Little one`),
    dateLine: formatFullDate(birthDate),
    figureLines: babies.flatMap((baby) => {
      const figures = formatFigures(baby, options);
      return figures ? joinDetails(hasTwins && formatBabyLabel(baby, true), figures) : [];
    }),
  };
}
