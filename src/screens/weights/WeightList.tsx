import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '@/src/shared/theme/metrics';
import type { ShownWeight } from '@/src/shared/weights/shownWeights';
import { WeightChartCard } from './WeightChartCard';
import { WeightListItem } from './WeightListItem';

const LIST_PADDING = SPACING.lg;
/** The rows that fit below the graph on a tall phone. */
const INITIAL_ROW_COUNT = 5;

interface WeightListProps {
  /** One subject's records, earliest first. */
  weights: ShownWeight[];
}

/** The graph, and below it the records from the latest to the earliest. */
export function WeightList({ weights }: WeightListProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<ShownWeight>>(null);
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
