import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contraction } from '@/src/shared/contractions/contractionRecord';
import { HOUR_SECONDS } from '@/src/shared/contractions/contractionRules';
import { countElapsedSeconds } from '@/src/shared/dates/instantText';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const CHART_HEIGHT = 44;
const BAR_WIDTH = 8;
const FULL_HEIGHT_SECONDS = 75;

interface HourChartProps {
  contractions: Contraction[];
  /** The time at the right edge. */
  endMs: number;
}

/** One bar for each contraction: its position is its start, and its height its duration. */
export function HourChart({ contractions, endMs }: HourChartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.chart, { borderColor: colors.progressTrack }]}>
      {contractions.map(({ id, startedAt, durationSeconds }) => {
        const ageFraction = Math.min(Math.max(countElapsedSeconds(startedAt, endMs) / HOUR_SECONDS, 0), 1);
        const heightFraction = Math.min((durationSeconds ?? 0) / FULL_HEIGHT_SECONDS, 1);
        return (
          <View
            key={id}
            style={[
              styles.bar,
              {
                right: `${ageFraction * 100}%`,
                height: Math.max(heightFraction * CHART_HEIGHT, BAR_WIDTH),
                backgroundColor: durationSeconds === null ? colors.outline : colors.accent,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, borderBottomWidth: 1, marginBottom: SPACING.xs },
  bar: { position: 'absolute', bottom: 0, width: BAR_WIDTH, borderRadius: RADIUS.round },
});
