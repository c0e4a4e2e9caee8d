import { msg, t } from '@lingui/core/macro';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { CENTIMETERS_PER_INCH, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatLength } from '@/src/shared/measures/measureText';
import { getFetalLength } from '@/src/shared/pregnancy/fetalLength';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { FETAL_WEIGHT_BAND } from '@/src/shared/weights/fetalWeightBand';
import { formatWeight } from '@/src/shared/weights/weightText';

const MILLIMETERS_PER_CENTIMETER = 10;

/** A length of fewer centimeters or inches than this keeps one decimal. */
const MIN_WHOLE_LENGTH = 5;

const MIN_COARSE_GRAMS = 1000;
const COARSE_STEP_GRAMS = 10;

const COMPARISONS = [
  { firstWeek: 4, objectName: msg`a poppy seed` },
  { firstWeek: 5, objectName: msg`a sesame seed` },
  { firstWeek: 6, objectName: msg`a grain of rice` },
  { firstWeek: 7, objectName: msg`a pea` },
  { firstWeek: 8, objectName: msg`a blueberry` },
  { firstWeek: 9, objectName: msg`a cherry` },
  { firstWeek: 10, objectName: msg`an olive` },
  { firstWeek: 11, objectName: msg`a strawberry` },
  { firstWeek: 12, objectName: msg`a lime` },
  { firstWeek: 13, objectName: msg`a kiwi` },
  { firstWeek: 14, objectName: msg`a lemon` },
  { firstWeek: 15, objectName: msg`a pear` },
  { firstWeek: 16, objectName: msg`an avocado` },
  { firstWeek: 17, objectName: msg`a bell pepper` },
  { firstWeek: 18, objectName: msg`a sweet potato` },
  { firstWeek: 19, objectName: msg`a mango` },
  { firstWeek: 20, objectName: msg`a banana` },
  { firstWeek: 21, objectName: msg`a carrot` },
  { firstWeek: 22, objectName: msg`an eggplant` },
  { firstWeek: 23, objectName: msg`a cucumber` },
  { firstWeek: 24, objectName: msg`an ear of corn` },
  { firstWeek: 25, objectName: msg`a romaine lettuce` },
  { firstWeek: 27, objectName: msg`a pineapple` },
  { firstWeek: 29, objectName: msg`a butternut squash` },
  { firstWeek: 31, objectName: msg`a bunch of celery` },
  { firstWeek: 33, objectName: msg`a bunch of tulips` },
  { firstWeek: 35, objectName: msg`a stalk of rhubarb` },
  { firstWeek: 37, objectName: msg`a leek` },
  { firstWeek: 39, objectName: msg`a long-stemmed rose` },
];

/** "6 mm", "1.6 cm", "26 cm" or "12 in". A typical length is too rough for more digits. */
export function formatRoundedLength(lengthCm: number, weightUnit: WeightUnit): string {
  const isMetric = weightUnit === 'kg';
  if (isMetric && lengthCm < 1) {
    const millimeters = formatInteger(lengthCm * MILLIMETERS_PER_CENTIMETER);
    return t`${millimeters} mm`;
  }
  const unitCm = isMetric ? 1 : CENTIMETERS_PER_INCH;
  const amount = lengthCm / unitCm;
  return formatLength(amount < MIN_WHOLE_LENGTH ? lengthCm : Math.round(amount) * unitCm, weightUnit);
}

interface SizeText {
  /** "30 cm" */
  length: string;
  /** "head to heel" */
  measurement: string;
  /** "an ear of corn" */
  objectName: string;
}

/** Returns null outside weeks 4–40, for which the source has no length. */
export function getSizeText(week: number, weightUnit: WeightUnit): SizeText | null {
  const fetalLength = getFetalLength(week);
  const comparison = COMPARISONS.findLast(({ firstWeek }) => firstWeek <= week);
  if (!fetalLength || !comparison) return null;
  return {
    length: formatRoundedLength(fetalLength.lengthCm, weightUnit),
    measurement: fetalLength.measurement === 'crownRump' ? t`head to bottom` : t`head to heel`,
    objectName: t(comparison.objectName),
  };
}

/** The median weight in whole grams or ounces, or null outside weeks 14–40. */
export function formatTypicalWeight(week: number, weightUnit: WeightUnit): string | null {
  const grams = FETAL_WEIGHT_BAND.find((row) => row.week === week)?.median;
  if (grams === undefined) return null;
  const isCoarse = weightUnit === 'kg' && grams >= MIN_COARSE_GRAMS;
  const stepGrams = isCoarse ? COARSE_STEP_GRAMS : WEIGHT_MEASURES.baby[weightUnit].unitSize;
  return formatWeight({ subject: 'baby', value: Math.round(grams / stepGrams) * stepGrams }, weightUnit);
}
