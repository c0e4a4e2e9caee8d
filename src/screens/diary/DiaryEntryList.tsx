import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { FLOATING_ACTIONS_CLEARANCE } from '@/src/components/buttons/FloatingActions';
import { Row } from '@/src/components/layout/Row';
import { Moon } from '@/src/components/pregnancy/Moon';
import { AppText } from '@/src/components/text/AppText';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { formatMonthWeekRange, formatPeriodTitle } from '@/src/shared/pregnancy/gestationLabels';
import { groupByPeriod, type PregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DiaryEntryCard } from './DiaryEntryCard';

type ListItem = DiarySummary | { id: string; period: PregnancyPeriod };

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  if (!('period' in item)) return <DiaryEntryCard summary={item} />;
  return (
    <Row style={styles.heading}>
      {item.period.type === 'month' && <Moon month={item.period.month} size={18} />}
      <AppText role="heading" variant="heading" style={styles.title}>
        {formatPeriodTitle(item.period)}
      </AppText>
      {item.period.type === 'month' && (
        <AppText variant="caption" color="textSecondary">
          {formatMonthWeekRange(item.period.month)}
        </AppText>
      )}
    </Row>
  );
}

interface DiaryEntryListProps {
  summaries: DiarySummary[];
  header: ReactElement | null;
  footer: ReactElement | null;
}

/** Entries under the headings of their pregnancy months. */
export function DiaryEntryList({ summaries, header, footer }: DiaryEntryListProps): ReactElement {
  const items = groupByPeriod(usePregnancy(), summaries).flatMap(({ key, period, items }): ListItem[] => [
    { id: `period:${key}`, period },
    ...items,
  ]);
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: FLOATING_ACTIONS_CLEARANCE },
  title: { flexGrow: 1 },
  heading: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
