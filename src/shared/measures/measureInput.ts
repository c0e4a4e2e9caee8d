import { z } from 'zod';
import { normalizeNumberText, parseDecimal, parseInteger } from '@/src/shared/i18n/numberParsing';
import { formatMeasureError, type MeasureError } from './measureErrors';
import {
  convertToAmount,
  convertToStoredValue,
  getAmountRange,
  roundToDecimals,
  splitAmount,
  type Measure,
  type UnitSymbol,
} from './measures';
import { formatAmountNumber, formatDecimal } from './measureText';

const measureInputSchema = z.object({ majorText: z.string(), amountText: z.string() });

/** The text of a `MeasureField`. `majorText` is empty unless the measure has a major unit. */
export type MeasureInput = z.infer<typeof measureInputSchema>;

export const EMPTY_MEASURE_INPUT: MeasureInput = { majorText: '', amountText: '' };

/** The unit that may follow a number. Any other unit is an error, never a conversion. */
const UNIT_SUFFIXES: Record<UnitSymbol, RegExp> = {
  kg: / ?(kgs?|kilos?|kilograms?|キロ(グラム)?)\.?$/,
  g: / ?(gr?|grams?|グラム)\.?$/,
  st: / ?(st|stones?)\.?$/,
  lb: / ?(lbs?|pounds?)\.?$/,
  oz: / ?(oz|ounces?)\.?$/,
  cm: / ?(cm|センチ)\.?$/,
  ft: / ?(ft|feet)\.?$/,
  in: / ?(in|inches|"|”)\.?$/,
};

type ParseResult = { amount: number } | { error: MeasureError };

function removeUnitSuffix(text: string, unit: UnitSymbol): string {
  return normalizeNumberText(text).replace(UNIT_SUFFIXES[unit], '');
}

export function isInputEmpty({ majorText, amountText }: MeasureInput): boolean {
  return `${majorText}${amountText}`.trim() === '';
}

function parseSingleAmount(measure: Measure, { amountText }: MeasureInput): ParseResult {
  const isInteger = measure.decimalCount === 0;
  const numberText = removeUnitSuffix(amountText, measure.unit);
  const amount = isInteger ? parseInteger(numberText) : parseDecimal(numberText);
  return amount === null ? { error: { code: 'notNumber' } } : { amount };
}

/** Either input may be empty, which counts as 0. */
function parseSplitAmount(
  { unit }: Measure,
  majorUnit: NonNullable<Measure['majorUnit']>,
  { majorText, amountText }: MeasureInput,
): ParseResult {
  const { symbol, size } = majorUnit;
  const majorCount = parseDecimal(removeUnitSuffix(majorText.trim() || '0', symbol));
  if (majorCount === null || majorCount < 0 || !Number.isInteger(majorCount)) {
    return { error: { code: 'majorNotWhole', majorUnit } };
  }
  const remainder = parseDecimal(removeUnitSuffix(amountText.trim() || '0', unit));
  if (remainder === null || remainder < 0 || remainder >= size) {
    return { error: { code: 'remainderTooLarge', majorUnit } };
  }
  // Removes the floating-point error of the sum, and keeps any excess decimals for validation.
  return { amount: roundToDecimals(majorCount * size + remainder, 9) };
}

function parseAmount(measure: Measure, input: MeasureInput): ParseResult {
  const result = measure.majorUnit
    ? parseSplitAmount(measure, measure.majorUnit, input)
    : parseSingleAmount(measure, input);
  if ('error' in result) return result;
  const { min, max } = getAmountRange(measure);
  if (result.amount < min || result.amount > max) return { error: { code: 'outOfRange' } };
  const roundedAmount = roundToDecimals(result.amount, measure.decimalCount);
  if (roundedAmount !== result.amount) {
    return { error: { code: 'tooManyDecimals', roundedAmount } };
  }
  return result;
}

/** Returns the text that a field starts with. */
export function createMeasureInput(measure: Measure, storedValue?: number | null): MeasureInput {
  if (storedValue === undefined || storedValue === null) return EMPTY_MEASURE_INPUT;
  const { majorCount, remainder } = splitAmount(measure, convertToAmount(measure, storedValue));
  return {
    majorText: measure.majorUnit ? formatDecimal(majorCount) : '',
    amountText: formatAmountNumber(measure, remainder),
  };
}

function parseStoredValue(
  measure: Measure,
  initialValue: number | null | undefined,
  input: MeasureInput,
  context: z.RefinementCtx,
): number {
  const { majorText, amountText } = createMeasureInput(measure, initialValue);
  if (initialValue && input.majorText === majorText && input.amountText === amountText) return initialValue;
  const result = parseAmount(measure, input);
  if ('amount' in result) return convertToStoredValue(measure, result.amount);
  context.addIssue(formatMeasureError(measure, result.error));
  return z.NEVER;
}

/** Returns the rule from typed text to a stored value. The unedited text of `initialValue` yields it exactly. */
export function createMeasureSchema(
  measure: Measure,
  initialValue?: number,
): z.ZodType<number, MeasureInput> {
  return measureInputSchema.transform((input, context) =>
    parseStoredValue(measure, initialValue, input, context),
  );
}

/** As `createMeasureSchema`, and an empty field yields null. */
export function createOptionalMeasureSchema(
  measure: Measure,
  initialValue?: number | null,
): z.ZodType<number | null, MeasureInput> {
  return measureInputSchema.transform((input, context) =>
    isInputEmpty(input) ? null : parseStoredValue(measure, initialValue, input, context),
  );
}
