import { t } from '@lingui/core/macro';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { getSingletonId } from '@/src/shared/pregnancy/pregnancyRecord';
import { BAG_CATEGORIES, type BagItem } from './bagItemRecord';
import { BAG_SUGGESTIONS } from './bagSuggestions';

export type BagItemFields = RowFields<BagItem>;

export const MAX_BAG_ITEM_LENGTH = 80;

function listSuggestedItems(pregnancyId: string): BagItemFields[] {
  return BAG_CATEGORIES.flatMap((category) =>
    Object.keys(BAG_SUGGESTIONS[category]).map((suggestionCode) => ({
      id: getSingletonId(pregnancyId, `bag-${suggestionCode}`),
      pregnancyId,
      category,
      suggestionCode,
      title: null,
      isPacked: 0,
      isRemoved: 0,
    })),
  );
}

/** Returns the suggested items and then the user's own. A suggested item has no row until it is changed. */
export function listBagItems(rows: readonly BagItem[], pregnancyId: string): BagItemFields[] {
  const itemsById = new Map([...listSuggestedItems(pregnancyId), ...rows].map((item) => [item.id, item]));
  return [...itemsById.values()].filter(({ isRemoved }) => !isRemoved);
}

export function formatBagItemTitle({ title, category, suggestionCode }: BagItemFields): string {
  const suggestion = BAG_SUGGESTIONS[category][suggestionCode ?? ''];
  return title ?? (suggestion ? t(suggestion) : '');
}

export function countPackedItems(items: readonly BagItemFields[]): number {
  return items.filter(({ isPacked }) => isPacked).length;
}

export function formatBagProgress(items: readonly BagItemFields[]): string {
  const packedCount = formatInteger(countPackedItems(items));
  const itemCount = formatInteger(items.length);
  return t`${packedCount} of ${itemCount} packed`;
}
