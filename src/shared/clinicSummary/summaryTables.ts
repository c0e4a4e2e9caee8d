import { t } from '@lingui/core/macro';
import { hasTwins, type BabyNumber } from '@/src/shared/babies/babyRecord';
import { findHighestReading, getPressureLevel } from '@/src/shared/bloodPressure/bloodPressureLevel';
import type { BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import { formatPressure, formatPressureLevel } from '@/src/shared/bloodPressure/bloodPressureText';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatTime } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { formatMotherWeekLabel } from '@/src/shared/pregnancy/motherWeekLabel';
import type { PregnancyStatus } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { isEstimatedWeight, type ShownWeight } from '@/src/shared/weights/shownWeights';
import { formatWeight, formatWeightChange } from '@/src/shared/weights/weightText';
import type { SummaryRow, SummaryTable } from './ClinicSummary';
import { truncateText } from './textWidth';

const MAX_READING_ROW_COUNT = 8;
const MAX_WEIGHT_ROW_COUNT = 6;
const MAX_BABY_ROW_COUNT = 4;
const MAX_NOTE_WIDTH_EM = 20;
const MAX_NAME_WIDTH_EM = 8;

export interface TableContext {
  pregnancy: Pregnancy & PregnancyStatus;
  weightUnit: WeightUnit;
  uses24HourClock: boolean;
  getBabyLabel: (babyNumber: BabyNumber) => string;
}

function formatRowShare(shownCount: number, totalCount: number): string | null {
  return shownCount < totalCount ? t`${shownCount} of ${totalCount} shown` : null;
}

/** Lists the latest of the sorted `readings`. The caption names the highest of them all. */
export function buildPressureTable(
  readings: readonly BloodPressure[],
  { pregnancy, uses24HourClock }: TableContext,
): SummaryTable | null {
  const highest = findHighestReading(readings);
  if (!highest) return null;
  const rows = readings.slice(-MAX_READING_ROW_COUNT).map((reading): SummaryRow => {
    const level = getPressureLevel(reading);
    const [day, time] = [formatMonthDay(reading.date), formatTime(reading.time, uses24HourClock)];
    return {
      id: reading.id,
      date: t`${day}, ${time}`,
      week: formatMotherWeekLabel(pregnancy, reading.date),
      value: formatPressure(reading),
      detail: joinDetails(level && formatPressureLevel(level), truncateText(reading.note, MAX_NOTE_WIDTH_EM)),
    };
  });
  const [pressure, date] = [formatPressure(highest), formatMonthDay(highest.date)];
  return {
    title: t`Blood pressure`,
    caption: joinDetails(
      t`In mmHg`,
      t`Highest ${pressure} on ${date}`,
      formatRowShare(rows.length, readings.length),
    ),
    rows: rows.reverse(),
  };
}

/** Returns weights at least a week apart, counted back from the latest, so that daily weights show a trend. */
function selectWeeklyWeights(weights: readonly ShownWeight[]): ShownWeight[] {
  return weights.reduceRight<ShownWeight[]>((selected, weight) => {
    const later = selected[0];
    return !later || countDaysBetween(weight.date, later.date) >= DAYS_PER_WEEK
      ? [weight, ...selected]
      : selected;
  }, []);
}

/** A clinic records metric values, so another unit is followed by one. */
function formatMetricWeight(weight: ShownWeight, weightUnit: WeightUnit): string | null {
  return weightUnit === 'kg' ? null : formatWeight(weight, 'kg');
}

export function buildMotherWeightTable(
  weights: readonly ShownWeight[],
  { pregnancy, weightUnit }: TableContext,
): SummaryTable | null {
  const [first, latest] = [weights[0], weights.at(-1)];
  if (!first || !latest) return null;
  const shownWeights = weights.length > MAX_WEIGHT_ROW_COUNT ? selectWeeklyWeights(weights) : weights;
  const rows = shownWeights.slice(-MAX_WEIGHT_ROW_COUNT).map((weight) => ({
    id: weight.id,
    date: formatMonthDay(weight.date),
    week: formatMotherWeekLabel(pregnancy, weight.date),
    value: formatWeight(weight, weightUnit),
    detail: formatMetricWeight(weight, weightUnit) ?? '',
  }));
  const [change, firstDate] = [formatWeightChange(first, latest, weightUnit), formatMonthDay(first.date)];
  const { prePregnancyWeightKg: value } = pregnancy;
  const startWeight = value === null ? null : formatWeight({ subject: 'mother', value }, weightUnit);
  return {
    title: t`Weight`,
    caption: joinDetails(
      first !== latest && t`${change} since ${firstDate}`,
      startWeight && t`${startWeight} before pregnancy`,
      formatRowShare(rows.length, weights.length),
    ),
    rows: rows.reverse(),
  };
}

export function buildBabyWeightTable(
  weights: readonly ShownWeight[],
  { pregnancy, weightUnit, getBabyLabel }: TableContext,
): SummaryTable | null {
  if (weights.length === 0) return null;
  const rows = weights.slice(-MAX_BABY_ROW_COUNT).map((weight) => {
    const name = truncateText(getBabyLabel(weight.babyNumber ?? 1), MAX_NAME_WIDTH_EM);
    return {
      id: weight.id,
      date: formatMonthDay(weight.date),
      week: formatWeekLabel(pregnancy, weight.date),
      value: formatWeight(weight, weightUnit),
      detail: joinDetails(
        hasTwins(pregnancy) && name,
        formatMetricWeight(weight, weightUnit),
        weight.isBirthWeight && t`Birth weight`,
        isEstimatedWeight(pregnancy, weight) && t`Estimate`,
      ),
    };
  });
  return {
    title: hasTwins(pregnancy) ? t`Babies’ weights` : t`Baby’s weight`,
    caption: formatRowShare(rows.length, weights.length) ?? '',
    rows: rows.reverse(),
  };
}
