import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSlice } from '@/src/components/cards/CardSlice';
import { SPACING } from '@/src/shared/theme/metrics';

/** The rows that fit below the chart on a tall phone. */
const INITIAL_ROW_COUNT = 5;

interface ChartRecordListProps<Item> {
  /** Earliest first. */
  records: readonly Item[];
  renderRow: (record: Item) => ReactElement;
  /** The cards above the rows. */
  children: ReactNode;
}

/** A chart, and below it its records from the latest to the earliest, as slices of one virtualized card. */
export function ChartRecordList<Item extends { id: string }>({
  records,
  renderRow,
  children,
}: ChartRecordListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={[...records].reverse()}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={3}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === records.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
