import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '@/src/shared/theme/metrics';
import type { WeightRecord } from '@/src/shared/weights/weightRecord';
import { WeightChartCard } from './WeightChartCard';
import { WeightListItem } from './WeightListItem';

const LIST_PADDING = SPACING.lg;
/** The rows that fit below the graph on a tall phone. */
const INITIAL_ROW_COUNT = 5;

interface WeightListProps {
  /** One subject's records, earliest first. */
  weights: WeightRecord[];
}

/** The graph, and below it the records from the latest to the earliest. */
export function WeightList({ weights }: WeightListProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<WeightRecord>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={[...weights].reverse()}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      ListHeaderComponent={<WeightChartCard weights={weights} width={width - 2 * LIST_PADDING} />}
      renderItem={({ item, index }) => (
        <WeightListItem weight={item} isFirst={index === 0} isLast={index === weights.length - 1} />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: LIST_PADDING },
});
