import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from '@/src/components/charts/ChartCard';
import { LineChart } from '@/src/components/charts/LineChart';
import { LineKey } from '@/src/components/charts/LineKey';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import {
  buildPressureChartData,
  PRESSURE_LINE_STYLES,
  PRESSURE_UNIT,
} from '@/src/shared/bloodPressure/bloodPressureChart';
import { findHighestReading } from '@/src/shared/bloodPressure/bloodPressureLevel';
import { BLOOD_PRESSURE_TYPE, type BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import {
  formatPressure,
  formatReadingTime,
  formatSpokenPressure,
} from '@/src/shared/bloodPressure/bloodPressureText';
import { formatLongDate, formatMonthDay, formatTime } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { ThresholdLines } from './ThresholdLines';

interface PressureChartCardProps {
  /** Earliest first. */
  readings: BloodPressure[];
  latest: BloodPressure | undefined;
}

function formatChartSummary(readings: BloodPressure[], highest: BloodPressure): string {
  const count = BLOOD_PRESSURE_TYPE.formatCount(readings.length);
  const reading = joinLabels(formatSpokenPressure(highest), formatLongDate(highest.date));
  return t`Graph of ${count} by week. Highest: ${reading}.`;
}

export function PressureChartCard({ readings, latest }: PressureChartCardProps): ReactElement | null {
  const clock = useLocalClock();
  const { axes, lines } = buildPressureChartData(readings, usePregnancy(), clock.today);
  const highest = findHighestReading(readings);
  if (!highest) return null;

  return (
    <ChartCard>
      {latest && (
        <View
          accessible
          role="group"
          aria-label={joinLabels(
            t`Latest reading`,
            formatSpokenPressure(latest),
            formatReadingTime(latest, clock),
          )}
        >
          <Row style={styles.headline}>
            <AppText variant="display" maxScale={1}>
              {formatPressure(latest)}
            </AppText>
            <AppText variant="label" color="textSecondary" maxScale={1.2}>
              {PRESSURE_UNIT}
            </AppText>
          </Row>
          <AppText variant="caption" color="textSecondary">
            {formatReadingTime(latest, clock)}
          </AppText>
        </View>
      )}
      <LineChart
        axes={axes}
        lines={lines}
        summary={formatChartSummary(readings, highest)}
        renderBackground={(geometry) => <ThresholdLines geometry={geometry} />}
        formatPointLabel={({ reading }) =>
          joinDetails(
            formatPressure(reading),
            formatMonthDay(reading.date),
            formatTime(reading.time, clock.uses24HourClock),
          )
        }
      />
      <Row style={styles.legend}>
        <LineKey label={t`Systolic`} variant="captionLabel" {...PRESSURE_LINE_STYLES.systolic} />
        <LineKey label={t`Diastolic`} variant="captionLabel" {...PRESSURE_LINE_STYLES.diastolic} />
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline', columnGap: 6, rowGap: 0 },
  legend: { columnGap: SPACING.lg, rowGap: 0 },
});
