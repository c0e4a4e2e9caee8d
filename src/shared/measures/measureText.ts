import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { formatList } from '@/src/shared/i18n/formatList';
import { createNumberFormatter } from '@/src/shared/i18n/numbers';
import type { WeightUnit } from '@/src/shared/settings/settings';
import {
  CENTIMETERS_PER_INCH,
  convertToAmount,
  splitAmount,
  type Measure,
  type UnitSymbol,
} from './measures';

const formatFixedDecimal = createNumberFormatter({ minimumFractionDigits: 1, maximumFractionDigits: 1 });

const UNIT_NAMES: Record<UnitSymbol, MessageDescriptor> = {
  kg: msg`kilograms`,
  g: msg`grams`,
  st: msg`stones`,
  lb: msg`pounds`,
  oz: msg`ounces`,
  cm: msg`centimeters`,
  ft: msg`feet`,
  in: msg`inches`,
};

const WEIGHT_UNIT_LABELS: Record<WeightUnit, MessageDescriptor> = {
  kg: msg`kg and g`,
  lb: msg`lb and oz`,
  st: msg`st and lb`,
};

export function formatUnitName(unit: UnitSymbol): string {
  return t(UNIT_NAMES[unit]);
}

export function formatWeightUnit(weightUnit: WeightUnit): string {
  return t(WEIGHT_UNIT_LABELS[weightUnit]);
}

/** "kg" or "st and lb" */
export function formatMeasureSymbols({ majorUnit, unit }: Measure): string {
  return formatList(majorUnit ? [majorUnit.symbol, unit] : [unit]);
}

interface AmountPart {
  numberText: string;
  unit: UnitSymbol;
}

/** "62" or "62.5", in the phone's region. */
export const formatDecimal = createNumberFormatter({ maximumFractionDigits: 1 });

/** Formats a number of `measure.unit`, without the symbol. */
export function formatAmountNumber(measure: Measure, amount: number): string {
  return measure.hasFixedDecimal ? formatFixedDecimal(amount) : formatDecimal(amount);
}

/** Returns one part for "64.8 kg" or "5.3 oz", and two for "7 lb 8 oz". */
export function getAmountParts(measure: Measure, amount: number): AmountPart[] {
  const { majorCount, remainder } = splitAmount(measure, amount);
  const minorPart = { numberText: formatAmountNumber(measure, remainder), unit: measure.unit };
  if (!measure.majorUnit || majorCount === 0) return [minorPart];
  return [{ numberText: formatDecimal(majorCount), unit: measure.majorUnit.symbol }, minorPart];
}

export function formatAmount(measure: Measure, amount: number): string {
  return getAmountParts(measure, amount)
    .map(({ numberText, unit }) => `${numberText} ${unit}`)
    .join(' ');
}

export function formatStoredValue(measure: Measure, storedValue: number): string {
  return formatAmount(measure, convertToAmount(measure, storedValue));
}

/** "30 cm" or "11.8 in" */
export function formatLength(lengthCm: number, weightUnit: WeightUnit): string {
  const [value, unit] = weightUnit === 'kg' ? [lengthCm, 'cm'] : [lengthCm / CENTIMETERS_PER_INCH, 'in'];
  return `${formatDecimal(value)} ${unit}`;
}
