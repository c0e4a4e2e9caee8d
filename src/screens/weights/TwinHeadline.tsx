import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineKey } from '@/src/components/charts/LineKey';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import type { BabyNumber } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { FIRST_LINE_STYLE, SECOND_LINE_STYLE, type LineStyle } from '@/src/shared/charts/chartData';
import { useToday } from '@/src/shared/dates/useToday';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { findLatestWeight, isEstimatedWeight, type ShownWeight } from '@/src/shared/weights/shownWeights';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';

export function getTwinLineStyle(babyNumber: BabyNumber | null): LineStyle {
  return babyNumber === 2 ? SECOND_LINE_STYLE : FIRST_LINE_STYLE;
}

interface TwinHeadlineProps {
  /** Each twin's weights, sorted by date. */
  series: ShownWeight[][];
}

/** Each twin's latest weight. It is also the legend of the graph's two lines. */
export function TwinHeadline({ series }: TwinHeadlineProps): ReactElement {
  const today = useToday();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const getBabyLabel = useBabyLabel();

  function formatCaption(latest: ShownWeight | undefined): string {
    if (!latest) return t`No weight yet`;
    if (latest.isBirthWeight) return t`birth weight`;
    return joinDetails(
      formatWeightWeek(pregnancy, latest),
      isEstimatedWeight(pregnancy, latest) && t`estimate`,
    );
  }

  return (
    <Row style={styles.row}>
      {series.map((weights) => {
        const babyNumber = weights[0]?.babyNumber ?? 1;
        const latest = findLatestWeight(weights, today);
        return (
          <View key={babyNumber} accessible style={styles.twin}>
            <LineKey label={getBabyLabel(babyNumber)} variant="label" {...getTwinLineStyle(babyNumber)} />
            {latest && <AppText variant="title">{formatWeight(latest, weightUnit)}</AppText>}
            <AppText variant="caption" color="textSecondary">
              {formatCaption(latest)}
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
});
