import { t } from '@lingui/core/macro';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { convertToAmount, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { getAmountParts } from '@/src/shared/measures/measureText';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useTheme } from '@/src/shared/theme/useTheme';
import { isEstimatedWeight, type ShownWeight } from '@/src/shared/weights/shownWeights';
import { formatWeight, formatWeightChange, formatWeightWeek } from '@/src/shared/weights/weightText';

/** Below this window width the number shrinks, so that "142.9 lb" fits beside the change. */
const NARROW_WIDTH = 360;
const NARROW_NUMBER_SCALE = 0.8;

interface WeightHeadlineProps {
  first: ShownWeight;
  latest: ShownWeight;
}

function getCaption(timeline: PregnancyTimeline, first: ShownWeight, latest: ShownWeight): string {
  if (latest.subject === 'mother') return first === latest ? t`first entry` : t`since first entry`;
  if (isEstimatedWeight(timeline, latest)) return t`latest estimate`;
  return latest.isBirthWeight ? t`birth weight` : t`latest weight`;
}

/** The latest weight, beside the mother's change since the first entry, or else its week. */
export function WeightHeadline({ first, latest }: WeightHeadlineProps): ReactElement {
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const { isLargeText } = useTheme();
  const maxNumberScale = useWindowDimensions().width < NARROW_WIDTH ? NARROW_NUMBER_SCALE : undefined;
  const measure = WEIGHT_MEASURES[latest.subject][weightUnit];
  const parts = getAmountParts(measure, convertToAmount(measure, latest.value));
  const hasChange = latest.subject === 'mother' && first !== latest;
  const changeText = hasChange ? formatWeightChange(first, latest, weightUnit) : null;
  const caption = getCaption(pregnancy, first, latest);
  const spokenDetail = changeText ?? formatWeightWeek(pregnancy, latest, formatSpokenWeekLabel);
  return (
    <Row
      accessible
      role="group"
      aria-label={joinLabels(formatWeight(latest, weightUnit), spokenDetail, caption)}
      style={[styles.row, isLargeText && styles.stacked]}
    >
      <View style={styles.amount}>
        {parts.map(({ numberText, unit }, index) => (
          <Fragment key={unit}>
            <AppText variant={index === 0 ? 'display' : 'title'} maxScale={maxNumberScale}>
              {numberText}
            </AppText>
            <AppText variant="heading" maxScale={1.2}>
              {unit}
            </AppText>
          </Fragment>
        ))}
      </View>
      <View style={!isLargeText && styles.trailingDetail}>
        <AppText variant="heading" color="accent">
          {changeText ?? formatWeightWeek(pregnancy, latest)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  trailingDetail: { flexGrow: 1, alignItems: 'flex-end' },
});
