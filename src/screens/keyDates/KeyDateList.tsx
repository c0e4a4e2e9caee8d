import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { CardSlice } from '@/src/components/cards/CardSlice';
import { Footnote } from '@/src/components/text/Footnote';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { dropEarlierDates, type KeyDateSection } from '@/src/shared/keyDates/keyDateSections';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import type { Region } from '@/src/shared/settings/settings';
import { useRegion } from '@/src/shared/settings/useRegion';
import { SPACING } from '@/src/shared/theme/metrics';
import { KeyDateHeading } from './KeyDateHeading';
import { KeyDateRow } from './KeyDateRow';

const ROWS_PER_SCREEN = 11;

type ListItem =
  | { key: string; section: KeyDateSection }
  | { key: string; keyDate: KeyDate; isFirst: boolean; isLast: boolean };

function buildItems(sections: readonly KeyDateSection[]): ListItem[] {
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

function formatScheduleNote(region: Region): string {
  return region === 'JP'
    ? t`Japan has about 14 checkups: every 4 weeks to week 23, every 2 weeks to week 35, and then weekly. Your clinic’s schedule comes first.`
    : t`Test windows vary by country. Your clinic will tell you which ones you are offered.`;
}

interface KeyDateListProps {
  sections: KeyDateSection[];
  onPressDate: (date: IsoDate) => void;
}

/** It starts shortly before today, since rows of varying height cannot be scrolled past without rendering them. */
export function KeyDateList({ sections, onPressDate }: KeyDateListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isCountdownVisible } = usePregnancyPolicy();
  const region = useRegion();
  const [areAllDatesShown, setAreAllDatesShown] = useState(false);
  const allItems = buildItems(sections);
  const items = areAllDatesShown ? allItems : buildItems(dropEarlierDates(sections));

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if ('section' in item) return <KeyDateHeading section={item.section} onPressDate={onPressDate} />;
    return (
      <CardSlice isFirst={item.isFirst} isLast={item.isLast} isDivided={false}>
        <KeyDateRow keyDate={item.keyDate} onPress={onPressDate} />
      </CardSlice>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={7}
      ListHeaderComponent={
        items.length < allItems.length ? (
          <Button
            label={t`Show earlier dates`}
            icon="chevron-up"
            variant="text"
            isCompact
            onPress={() => setAreAllDatesShown(true)}
            style={styles.earlierButton}
          />
        ) : null
      }
      ListFooterComponent={isCountdownVisible ? <Footnote text={formatScheduleNote(region)} /> : null}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  earlierButton: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
  content: { paddingHorizontal: SPACING.lg },
  footer: { padding: SPACING.lg },
});
