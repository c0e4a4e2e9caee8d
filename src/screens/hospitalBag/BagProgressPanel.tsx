import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { AppText } from '@/src/components/text/AppText';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { countPackedItems, formatBagProgress, type BagItemFields } from '@/src/shared/hospitalBag/bagList';
import { DAYS_PER_WEEK, EARLY_TERM_WEEK, getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface BagProgressPanelProps {
  items: BagItemFields[];
}

export function BagProgressPanel({ items }: BagProgressPanelProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();
  const targetDate = getDateOfGestDay(pregnancy.dueDate, EARLY_TERM_WEEK * DAYS_PER_WEEK);
  const dateText = formatShortDate(targetDate);
  const packedPercent = (100 * countPackedItems(items)) / Math.max(items.length, 1);
  return (
    <NightPanel style={styles.panel}>
      <AppText variant="title" color="onPanel">
        {formatBagProgress(items)}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.panelTrack }]}>
        <View style={[styles.track, { width: `${packedPercent}%`, backgroundColor: colors.panelProgress }]} />
      </View>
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
  track: { height: 8, borderRadius: RADIUS.round },
});
