import { t } from '@lingui/core/macro';
import { getAmountRange, type Measure } from './measures';
import { formatAmount, formatDecimal, formatUnitName } from './measureText';

export type MeasureError =
  | { code: 'notNumber' | 'outOfRange' }
  | { code: 'majorNotWhole' | 'remainderTooLarge'; majorUnit: NonNullable<Measure['majorUnit']> }
  | { code: 'tooManyDecimals'; roundedAmount: number };

export function formatMeasureError(measure: Measure, error: MeasureError): string {
  const range = getAmountRange(measure);
  const min = formatAmount(measure, range.min);
  const max = formatAmount(measure, range.max);
  const unitName = formatUnitName(measure.unit);
  switch (error.code) {
    case 'notNumber':
      return measure.decimalCount === 0
        ? t`Enter a number in whole ${unitName}, between ${min} and ${max}.`
        : t`Enter a number in ${unitName}, between ${min} and ${max}.`;
    case 'outOfRange':
      return t`Enter a number between ${min} and ${max}.`;
    case 'majorNotWhole': {
      const majorUnitName = formatUnitName(error.majorUnit.symbol);
      return t`Enter whole ${majorUnitName}, and the rest in ${unitName}.`;
    }
    case 'remainderTooLarge': {
      const majorUnitName = formatUnitName(error.majorUnit.symbol);
      const size = formatDecimal(error.majorUnit.size);
      return t`Enter fewer than ${size} ${unitName}, and the rest in ${majorUnitName}.`;
    }
    case 'tooManyDecimals': {
      const example = formatAmount(measure, error.roundedAmount);
      return t`Use one decimal at most, such as ${example}.`;
    }
  }
}
