import { t } from '@lingui/core/macro';
import { formatList } from '@/src/shared/i18n/formatList';
import type { Baby, BabyFields } from './babyRecord';

/** The name, or else "Baby", "Baby A" or "Baby B". */
export function formatBabyLabel(
  { name, babyNumber }: Pick<Baby, 'name' | 'babyNumber'>,
  isTwin: boolean,
): string {
  if (name) return name;
  if (!isTwin) return t`Baby`;
  return babyNumber === 1 ? t`Baby A` : t`Baby B`;
}

/** "Pip and Dot", or an empty text if no baby has a name. */
export function formatBabyNames(babies: readonly BabyFields[]): string {
  return babies.some(({ name }) => name)
    ? formatList(babies.map((baby) => formatBabyLabel(baby, babies.length > 1)))
    : '';
}
