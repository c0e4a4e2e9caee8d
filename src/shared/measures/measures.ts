import type { WeightUnit } from '@/src/shared/settings/settings';

export type UnitSymbol = 'kg' | 'g' | 'st' | 'lb' | 'oz' | 'cm' | 'ft' | 'in';

export interface NumberRange {
  min: number;
  max: number;
}

/**
 * How one quantity is typed and shown under one unit setting. A "stored value" is in kg, g or cm, and an "amount"
 * is the same quantity in `unit`.
 */
export interface Measure {
  unit: UnitSymbol;
  /** Splits an amount in two, as in "7 lb 8 oz". `size` is the count of `unit` in one major unit. */
  majorUnit?: { symbol: UnitSymbol; size: number };
  /** The stored value of one `unit`. */
  unitSize: number;
  decimalCount: 0 | 1;
  /** Shows "60.0" in place of "60". */
  hasFixedDecimal: boolean;
  /** Enough for every amount to convert back to itself. */
  storedDecimalCount: number;
  storedRange: NumberRange;
}

export const CENTIMETERS_PER_INCH = 2.54;
const KILOGRAMS_PER_POUND = 0.45359237;
const GRAMS_PER_OUNCE = 28.349523125;

const MOTHER_WEIGHT = {
  decimalCount: 1,
  hasFixedDecimal: true,
  storedDecimalCount: 2,
  storedRange: { min: 30, max: 200 },
} as const;

const BABY_WEIGHT = { hasFixedDecimal: false, storedDecimalCount: 0, storedRange: { min: 1, max: 6000 } };

const HEIGHT = {
  decimalCount: 1,
  hasFixedDecimal: false,
  storedDecimalCount: 1,
  storedRange: { min: 100, max: 230 },
} as const;

const POUNDS_AND_OUNCES: Measure = {
  ...BABY_WEIGHT,
  unit: 'oz',
  majorUnit: { symbol: 'lb', size: 16 },
  unitSize: GRAMS_PER_OUNCE,
  decimalCount: 1,
};

const FEET_AND_INCHES: Measure = {
  ...HEIGHT,
  unit: 'in',
  majorUnit: { symbol: 'ft', size: 12 },
  unitSize: CENTIMETERS_PER_INCH,
};

export const WEIGHT_MEASURES: Record<'mother' | 'baby', Record<WeightUnit, Measure>> = {
  mother: {
    kg: { ...MOTHER_WEIGHT, unit: 'kg', unitSize: 1 },
    lb: { ...MOTHER_WEIGHT, unit: 'lb', unitSize: KILOGRAMS_PER_POUND },
    st: {
      ...MOTHER_WEIGHT,
      unit: 'lb',
      majorUnit: { symbol: 'st', size: 14 },
      unitSize: KILOGRAMS_PER_POUND,
      hasFixedDecimal: false,
    },
  },
  baby: {
    kg: { ...BABY_WEIGHT, unit: 'g', unitSize: 1, decimalCount: 0 },
    lb: POUNDS_AND_OUNCES,
    st: POUNDS_AND_OUNCES,
  },
};

export const HEIGHT_MEASURES: Record<WeightUnit, Measure> = {
  kg: { ...HEIGHT, unit: 'cm', unitSize: 1 },
  lb: FEET_AND_INCHES,
  st: FEET_AND_INCHES,
};

const BIRTH_LENGTH = { ...HEIGHT, storedRange: { min: 15, max: 70 } };
const BIRTH_INCHES: Measure = { ...BIRTH_LENGTH, unit: 'in', unitSize: CENTIMETERS_PER_INCH };

export const BIRTH_LENGTH_MEASURES: Record<WeightUnit, Measure> = {
  kg: { ...BIRTH_LENGTH, unit: 'cm', unitSize: 1 },
  lb: BIRTH_INCHES,
  st: BIRTH_INCHES,
};

export function roundToDecimals(value: number, decimalCount: number, round = Math.round): number {
  return round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** Returns the amount that is shown for `storedValue`. It is at least one step, so 1 g never reads "0 oz". */
export function convertToAmount(measure: Measure, storedValue: number): number {
  const amount = roundToDecimals(storedValue / measure.unitSize, measure.decimalCount);
  return Math.max(amount, 1 / 10 ** measure.decimalCount);
}

export function convertToStoredValue(measure: Measure, amount: number): number {
  return roundToDecimals(amount * measure.unitSize, measure.storedDecimalCount);
}

/** Returns the lowest and highest amounts that lie within `storedRange`. */
export function getAmountRange({ storedRange, unitSize, decimalCount }: Measure): NumberRange {
  return {
    min: roundToDecimals(storedRange.min / unitSize, decimalCount, Math.ceil),
    max: roundToDecimals(storedRange.max / unitSize, decimalCount, Math.floor),
  };
}

/** Splits 120 oz into 7 major units and a remainder of 8. Without a major unit, `majorCount` is 0. */
export function splitAmount(measure: Measure, amount: number): { majorCount: number; remainder: number } {
  if (!measure.majorUnit) return { majorCount: 0, remainder: amount };
  const { size } = measure.majorUnit;
  return {
    majorCount: Math.floor(amount / size),
    remainder: roundToDecimals(amount % size, measure.decimalCount),
  };
}
