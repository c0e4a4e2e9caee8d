import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSlice } from '@/src/components/cards/CardSlice';
import { Footnote } from '@/src/components/text/Footnote';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import type { KeyDateSection } from '@/src/shared/keyDates/keyDateSections';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import type { Region } from '@/src/shared/settings/settings';
import { useRegion } from '@/src/shared/settings/useRegion';
import { SPACING } from '@/src/shared/theme/metrics';
import { KeyDateHeading } from './KeyDateHeading';
import { KeyDateRow } from './KeyDateRow';

const ROWS_PER_SCREEN = 12;

/** Rows vary in height, so those above the opening row must be rendered first. With more, the list opens at its top. */
const MAX_OPENING_INDEX = 60;

/** Today's row opens at most this many rows from the top, and with its section's heading if that is as near. */
const MAX_ROWS_ABOVE_TODAY = 6;

type ListItem =
  | { key: string; section: KeyDateSection }
  | { key: string; keyDate: KeyDate; isFirst: boolean; isLast: boolean };

function buildItems(sections: KeyDateSection[]): ListItem[] {
  return sections.flatMap((section, sectionIndex): ListItem[] => [
    { key: `section:${sectionIndex}`, section },
    ...section.keyDates.map((keyDate, index) => ({
      key: `${keyDate.type}:${keyDate.id}`,
      keyDate,
      isFirst: index === 0,
      isLast: index === section.keyDates.length - 1,
    })),
  ]);
}

function getOpeningIndex(items: ListItem[]): number {
  const todayIndex = items.findIndex((item) => 'keyDate' in item && item.keyDate.type === 'today');
  if (todayIndex === -1 || todayIndex > MAX_OPENING_INDEX) return 0;
  const headingIndex = items
    .slice(0, todayIndex)
    .map((item) => 'section' in item)
    .lastIndexOf(true);
  return Math.max(headingIndex, todayIndex - MAX_ROWS_ABOVE_TODAY);
}

function formatScheduleNote(region: Region): string {
  return region === 'JP'
    ? t`Japan has about 14 checkups: every 4 weeks to week 23, every 2 weeks to week 35, and then weekly. Your clinic’s schedule comes first.`
    : t`Test windows vary by country. Your clinic will tell you which ones you are offered.`;
}

interface KeyDateListProps {
  sections: KeyDateSection[];
  onPressDate: (date: IsoDate) => void;
}

export function KeyDateList({ sections, onPressDate }: KeyDateListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isCountdownVisible } = usePregnancyPolicy();
  const region = useRegion();
  const list = useRef<FlatList<ListItem>>(null);
  const isPositioned = useRef(false);
  const items = buildItems(sections);
  const openingIndex = getOpeningIndex(items);

  /** Runs after each layout event until the list has measured the opening row. Their order differs by platform. */
  function scrollToOpeningRow(): void {
    if (isPositioned.current || openingIndex === 0) return;
    isPositioned.current = true;
    list.current?.scrollToIndex({ index: openingIndex, animated: false });
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    return (
      <View onLayout={scrollToOpeningRow}>
        {'section' in item ? (
          <KeyDateHeading section={item.section} onPressDate={onPressDate} />
        ) : (
          <CardSlice isFirst={item.isFirst} isLast={item.isLast} isDivided={false}>
            <KeyDateRow keyDate={item.keyDate} onPress={onPressDate} />
          </CardSlice>
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={renderItem}
      initialNumToRender={openingIndex + ROWS_PER_SCREEN}
      windowSize={7}
      onContentSizeChange={scrollToOpeningRow}
      onScrollToIndexFailed={() => {
        isPositioned.current = false;
      }}
      ListFooterComponent={isCountdownVisible ? <Footnote text={formatScheduleNote(region)} /> : null}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  footer: { padding: SPACING.lg },
});
