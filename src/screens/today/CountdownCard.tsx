import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import { DUE_GEST_DAY, getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { formatCountdown } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { GestationProgressBar } from './GestationProgressBar';
import { GestationSummary } from './GestationSummary';
import { MonthProgressIndicator } from './MonthProgressIndicator';

interface CountdownCardProps {
  onOpenCalendar: () => void;
}

export function CountdownCard({ onOpenCalendar }: CountdownCardProps): ReactElement {
  const { dueDate } = usePregnancy();
  const { gestDay, month, daysToDue } = getGestationalAge(dueDate, useToday());
  const dayText = gestDay >= 0 && daysToDue >= 0 && t`day ${gestDay} of ${DUE_GEST_DAY}`;
  const date = formatMonthDay(dueDate);
  return (
    <Card style={styles.card}>
      <GestationSummary />
      <View style={styles.progress}>
        <MonthProgressIndicator currentMonth={month} />
        <GestationProgressBar gestDay={gestDay} />
        <Row style={styles.countdown}>
          <AppText variant="heading">{formatCountdown(daysToDue)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {capitalizeText(joinDetails(dayText, t`due ${date}`))}
          </AppText>
        </Row>
      </View>
      <Button
        label={t`See today in the calendar`}
        icon="calendar-today"
        variant="secondary"
        isCompact
        onPress={onOpenCalendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 20 },
  progress: { gap: 10 },
  countdown: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: SPACING.xxs },
});
