import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import type { Contraction } from '@/src/shared/contractions/contractionRecord';
import { getIntervalSeconds } from '@/src/shared/contractions/contractionRules';
import { formatInterval, formatSeconds } from '@/src/shared/contractions/contractionText';
import { formatInstant } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';

interface ContractionRowProps {
  contraction: Contraction;
  previous: Contraction | undefined;
}

export function ContractionRow({ contraction, previous }: ContractionRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { id, startedAt, isRunning, durationSeconds } = contraction;
  const intervalSeconds = getIntervalSeconds(contraction, previous);
  const startText = formatInstant(startedAt, useLocalClock());
  const missingDurationText = isRunning ? t`Timing` : t`Not timed`;
  const durationText = durationSeconds === null ? missingDurationText : formatSeconds(durationSeconds);
  const intervalText = intervalSeconds !== null && formatInterval(intervalSeconds);
  return (
    <PressableView
      aria-label={joinLabels(startText, durationText, intervalText)}
      onPress={() => navigation.navigate('ContractionEditor', { contractionId: id })}
      style={styles.row}
    >
      <AppText style={styles.start}>{startText}</AppText>
      <AppText variant="label">{joinDetails(durationText, intervalText)}</AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  start: { flexGrow: 1 },
});
