import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { PanelProgressBar } from '@/src/components/cards/PanelProgressBar';
import { AppText } from '@/src/components/text/AppText';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { countPackedItems, formatBagProgress, type BagItemFields } from '@/src/shared/hospitalBag/bagList';
import { EARLY_TERM_WEEK, getWeekStartDate } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

interface BagProgressPanelProps {
  items: BagItemFields[];
}

export function BagProgressPanel({ items }: BagProgressPanelProps): ReactElement {
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();
  const targetDate = getWeekStartDate(pregnancy.dueDate, EARLY_TERM_WEEK);
  const dateText = formatShortDate(targetDate);

  return (
    <NightPanel style={styles.panel}>
      <AppText variant="title" color="onPanel">
        {formatBagProgress(items)}
      </AppText>
      <PanelProgressBar
        label={t`Hospital bag`}
        fraction={countPackedItems(items) / Math.max(items.length, 1)}
      />
      {/* The source's date is for one baby. */}
      {isCountdownVisible && !hasTwins(pregnancy) && today < targetDate && (
        <AppText variant="caption" color="onPanelSecondary">
          {t`Have it ready by 37 weeks: ${dateText}`}
        </AppText>
      )}
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
});
