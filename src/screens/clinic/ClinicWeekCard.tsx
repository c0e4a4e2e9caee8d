import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import {
  formatMonthAndTrimester,
  formatSpokenWeekLabel,
  formatWeekLabel,
} from '@/src/shared/pregnancy/gestationLabels';
import { getPregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

/** Today's week and day in the largest type, or the week on which counting stopped. */
export function ClinicWeekCard(): ReactElement {
  const pregnancy = usePregnancy();
  const { state, isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();
  const date = pregnancy.endDate ?? (isCountdownVisible ? today : pregnancy.dueDate);
  const isInPregnancy = getPregnancyPeriod(pregnancy, date).type === 'month';
  const dateText = formatFullDate(date);
  const captions = {
    ongoing: dateText,
    unfinished: t`Due ${dateText}`,
    birth: t`Born on ${dateText}`,
    loss: t`Counting stopped on ${dateText}`,
  };
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" align="center">
        {captions[state]}
      </AppText>
      <AppText
        variant={isInPregnancy && state !== 'loss' ? 'hero' : 'title'}
        align="center"
        aria-label={formatSpokenWeekLabel(pregnancy, date)}
        role="heading"
      >
        {capitalizeText(formatWeekLabel(pregnancy, date))}
      </AppText>
      {isInPregnancy && isCountdownVisible && (
        <AppText variant="label" align="center">
          {formatMonthAndTrimester(pregnancy, date)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: 20 },
});
