import {
  createContext,
  use,
  type ComponentProps,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type ListRenderItemInfo } from 'react-native';
import { buildCalendarItems, type CalendarItem } from '@/src/shared/calendar/calendarItems';
import { groupKeyDates } from '@/src/shared/calendar/dayMarks';
import type { CalendarTarget } from '@/src/shared/calendar/useCalendarTarget';
import { useDayMarks } from '@/src/shared/calendar/useDayMarks';
import { isWeekendDate } from '@/src/shared/calendar/weekend';
import { clampDate, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useKeyDates } from '@/src/shared/keyDates/useKeyDates';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion, useSystemRegionCode } from '@/src/shared/settings/useRegion';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { CalendarBoundary } from './CalendarBoundary';
import { CalendarHeaderRow } from './CalendarHeaderRow';
import { getCalendarRowHeight } from './calendarMetrics';
import { CalendarRow } from './CalendarRow';

/** The list's share of the window height, used until the list is measured. */
const ESTIMATED_HEIGHT_SHARE = 0.7;

/** The target bypasses the list's props, so that a jump renders no cell again. */
const TargetContext = createContext<CalendarTarget | null>(null);

function TargetAwareRow(
  rowProps: Omit<ComponentProps<typeof CalendarRow>, 'isJumpResult' | 'flashId'>,
): ReactElement {
  const target = use(TargetContext);
  const isTarget = target?.date === rowProps.date;
  return (
    <CalendarRow
      {...rowProps}
      isJumpResult={isTarget && target.isJumpResult}
      flashId={isTarget ? target.flashId : null}
    />
  );
}

/** As a hook's result, the array is memoized apart from the target that is looked up in it. */
function useCalendarItems(): CalendarItem[] {
  return buildCalendarItems(usePregnancy());
}

interface CalendarListProps {
  /** The row that stays centered when the list's height changes. Null leaves the scroll position alone. */
  target: CalendarTarget | null;
  onPressDate: (date: IsoDate) => void;
  onCenterDateChange: (date: IsoDate) => void;
}

/** Half a list of space before and after the rows makes `index × rowHeight` the offset that centers a row. */
export function CalendarList({ target, onPressDate, onCenterDateChange }: CalendarListProps): ReactElement {
  const theme = useTheme();
  const { dueDate } = usePregnancy();
  const region = useRegion();
  const systemRegionCode = useSystemRegionCode();
  const marksByDate = useDayMarks();
  const keyDatesByDate = groupKeyDates(useKeyDates().keyDates);
  const window = useWindowDimensions();
  const list = useRef<FlatList<CalendarItem>>(null);
  const [listHeight, setListHeight] = useState(window.height * ESTIMATED_HEIGHT_SHARE);
  const [hasContent, setHasContent] = useState(false);

  const items = useCalendarItems();
  const rowHeight = getCalendarRowHeight(theme);
  const visibleRowCount = Math.ceil(listHeight / rowHeight);
  const boundaryHeight = Math.max(Math.round((listHeight - rowHeight) / 2), 0);
  const targetDate = target && clampDate(target.date, getCalendarRange(dueDate));
  const targetIndex = items.findIndex((item) => item.key === targetDate);
  const [initialScrollIndex] = useState(Math.max(targetIndex - Math.ceil(boundaryHeight / rowHeight), 0));

  useEffect(() => {
    if (target === null) return;
    list.current?.scrollToIndex({ index: targetIndex, viewOffset: boundaryHeight, animated: false });
  }, [target, targetIndex, boundaryHeight, rowHeight, hasContent]);

  function reportCenterDate(scrollOffset: number): void {
    const centerIndex = Math.max(Math.round(scrollOffset / rowHeight), 0);
    const centerDay = items.slice(centerIndex).find((item) => item.type === 'day');
    if (centerDay) onCenterDateChange(centerDay.key);
  }

  function renderItem({ item }: ListRenderItemInfo<CalendarItem>): ReactElement {
    if (item.type === 'header') return <CalendarHeaderRow period={item.period} />;
    return (
      <TargetAwareRow
        date={item.key}
        region={region}
        isWeekend={isWeekendDate(item.key, systemRegionCode)}
        keyDates={keyDatesByDate.get(item.key)}
        {...marksByDate.get(item.key)}
        onPress={onPressDate}
      />
    );
  }

  return (
    <TargetContext value={target}>
      <FlatList
        ref={list}
        testID="calendar-list"
        data={items}
        renderItem={renderItem}
        getItemLayout={(_items, index) => ({
          index,
          length: rowHeight,
          offset: boundaryHeight + index * rowHeight,
        })}
        initialScrollIndex={initialScrollIndex}
        initialNumToRender={visibleRowCount + 1}
        // The first batch after a jump then holds only the rows on screen.
        maxToRenderPerBatch={visibleRowCount}
        windowSize={5}
        scrollEventThrottle={16}
        ListHeaderComponent={<CalendarBoundary position="start" height={boundaryHeight} />}
        ListFooterComponent={<CalendarBoundary position="end" height={boundaryHeight} />}
        onLayout={(event) => {
          // A hidden tab can report a height of 0.
          if (event.nativeEvent.layout.height > 0) setListHeight(event.nativeEvent.layout.height);
        }}
        onContentSizeChange={() => setHasContent(true)}
        onScroll={(event) => reportCenterDate(event.nativeEvent.contentOffset.y)}
        style={[styles.list, { backgroundColor: theme.colors.surface }]}
      />
    </TargetContext>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    marginTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});
