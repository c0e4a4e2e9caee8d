import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { isEstimatedWeight, type ShownWeight } from '@/src/shared/weights/shownWeights';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';
import { getSeriesStyle } from './ChartSeries';

interface TwinHeadlineProps {
  /** Each twin's weights, sorted by date. */
  series: ShownWeight[][];
}

/** Each twin's latest weight. It is also the legend of the graph's two lines. */
export function TwinHeadline({ series }: TwinHeadlineProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const getBabyLabel = useBabyLabel();

  return (
    <Row style={styles.row}>
      {series
        .flatMap((weights) => weights.at(-1) ?? [])
        .map((latest) => {
          const { color, dashes } = getSeriesStyle(latest.babyNumber);
          return (
            <View key={latest.id} accessible style={styles.twin}>
              <View style={styles.name}>
                <Svg aria-hidden width={22} height={8}>
                  <Line
                    x1={2}
                    x2={20}
                    y1={4}
                    y2={4}
                    stroke={colors[color]}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeDasharray={dashes}
                  />
                </Svg>
                <AppText variant="label" color={color} style={styles.label}>
                  {getBabyLabel(latest.babyNumber ?? 1)}
                </AppText>
              </View>
              <AppText variant="title">{formatWeight(latest, weightUnit)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {latest.isBirthWeight
                  ? t`birth weight`
                  : joinDetails(
                      formatWeightWeek(pregnancy, latest),
                      isEstimatedWeight(pregnancy, latest) && t`estimate`,
                    )}
              </AppText>
            </View>
          );
        })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingTop: SPACING.xs },
  twin: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
