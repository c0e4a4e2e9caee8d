import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RowCard } from '@/src/components/cards/RowCard';
import { Footnote } from '@/src/components/text/Footnote';
import { SPACING } from '@/src/shared/theme/metrics';

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown when there are no items. */
  emptyText: string;
}

/** A virtualized list that fills a screen's body, with each item on a card. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  emptyText,
}: CardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => <RowCard>{renderItem(item, index)}</RowCard>}
      ListEmptyComponent={<Footnote text={emptyText} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
});
