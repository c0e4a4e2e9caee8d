import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { formatDayCount, formatFullDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { formatLength } from '@/src/shared/measures/measureText';
import { getFetalLength, LAST_FETAL_LENGTH_WEEK } from '@/src/shared/pregnancy/fetalLength';
import { getCalendarRange, getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { formatMonthAndTrimester, formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { SizeCircle } from './SizeCircle';
import { getSizeComparison } from './sizeComparisons';

const MAX_CIRCLE_SIZE = 128;
/** The margins and the text beside the circle. */
const RESERVED_WIDTH = 246;

function formatSizeSentence(week: number, unit: WeightUnit): string {
  const fetalLength = getFetalLength(Math.min(week, LAST_FETAL_LENGTH_WEEK));
  const comparison = getSizeComparison(week);
  if (!fetalLength || !comparison)
    return t`Weeks are counted from your last period. Size comparisons begin in week 4.`;
  const length = formatLength(fetalLength.lengthCm, unit);
  const object = t(comparison.objectName);
  if (week > LAST_FETAL_LENGTH_WEEK)
    return t`At 40 weeks, about ${length} head to heel, the size of ${object}`;
  return fetalLength.measurement === 'crownRump'
    ? t`About ${length} head to bottom, the size of ${object}`
    : t`About ${length} head to heel, the size of ${object}`;
}

interface SummaryLayoutProps {
  image?: number;
  caption: string;
  children: ReactElement | ReactElement[];
}

function SummaryLayout({ image, caption, children }: SummaryLayoutProps): ReactElement {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <>
      <View style={[styles.summary, isLargeText && styles.stackedSummary]}>
        <SizeCircle image={image} size={Math.min(width - RESERVED_WIDTH, MAX_CIRCLE_SIZE)} />
        <View style={!isLargeText && styles.text}>{children}</View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </>
  );
}

/** Today's week and day beside the baby's size, or what stands in for them outside days 0–300. */
export function GestationSummary(): ReactElement {
  const pregnancy = usePregnancy();
  const today = useToday();
  const { weightUnit } = useSettings();
  const { week, dayOfWeek } = getGestationalAge(pregnancy.dueDate, today);
  const { firstDate, lastDate } = getCalendarRange(pregnancy.dueDate);

  if (today < firstDate) {
    return (
      <SummaryLayout caption={t`Counting starts on ${{ date: formatFullDate(firstDate) }}.`}>
        <AppText variant="title">{t`Before pregnancy`}</AppText>
      </SummaryLayout>
    );
  }
  if (today > lastDate) {
    return (
      <SummaryLayout caption={t`You can record a birth, change the due date or stop counting in Settings.`}>
        <AppText variant="title">{t`Past your due date`}</AppText>
      </SummaryLayout>
    );
  }
  return (
    <SummaryLayout image={getSizeComparison(week)?.image} caption={formatSizeSentence(week, weightUnit)}>
      <Row>
        <Badge label={formatMonthAndTrimester(pregnancy, today)} />
      </Row>
      <View accessible role="heading" aria-label={formatSpokenWeekLabel(pregnancy, today)}>
        <AppText variant="display">
          {formatInteger(week)}
          <AppText variant="heading">{` ${plural(week, { one: 'week', other: 'weeks' })}`}</AppText>
        </AppText>
        <AppText variant="heading">{`+ ${formatDayCount(dayOfWeek)}`}</AppText>
      </View>
    </SummaryLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flex: 1 },
});
