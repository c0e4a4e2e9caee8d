import { convertToAsciiDigits } from './digits';

/** Every shown number goes through such a formatter: the separators of the phone's region, and the digits 0–9. */
export function createNumberFormatter(options: Intl.NumberFormatOptions): (value: number) => string {
  const numberFormat = new Intl.NumberFormat(undefined, options);
  return (value) => convertToAsciiDigits(numberFormat.format(value));
}

export const formatInteger = createNumberFormatter({ maximumFractionDigits: 0 });
