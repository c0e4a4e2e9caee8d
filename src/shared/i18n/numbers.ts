const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns text such as "1 day" or "1,200 photos". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singular, plural)}`;
}
