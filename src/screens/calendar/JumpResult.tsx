import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { getJumpDate, type CalendarJump } from '@/src/shared/calendar/calendarJump';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatRelativeDate, formatWeekCount } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const MAX_SCALE = 1.3;

function formatQuestion(jump: CalendarJump, today: IsoDate): string {
  switch (jump.type) {
    case 'date':
      return capitalizeText(formatRelativeDate(jump.date, today));
    case 'week':
      return t`Week ${{ week: jump.week }} begins`;
    case 'month':
      return t`Month ${{ month: jump.month }} begins`;
    case 'fromDue': {
      if (jump.weekCount === 0) return t`Your due date`;
      const weeks = formatWeekCount(jump.weekCount);
      return jump.direction === 'before' ? t`${weeks} before your due date` : t`${weeks} after your due date`;
    }
  }
}

interface JumpResultProps {
  jump: CalendarJump;
}

export function JumpResult({ jump }: JumpResultProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const question = formatQuestion(jump, useToday());
  const date = getJumpDate(pregnancy.dueDate, jump);
  const weekAndMonth = formatWeekAndMonth(pregnancy, date);
  const outsideNote =
    !isDateInRange(date, getCalendarRange(pregnancy.dueDate)) && t`This date is outside the calendar.`;
  useAnnouncement(joinDetails(question, formatFullDate(date), weekAndMonth, outsideNote));

  return (
    <View style={[styles.panel, { backgroundColor: colors.highlightTint }]}>
      <AppText variant="caption" color="textSecondary" maxScale={MAX_SCALE}>
        {question}
      </AppText>
      <Row style={styles.result}>
        <AppText variant="heading" maxScale={MAX_SCALE}>
          {formatFullDate(date)}
        </AppText>
        <AppText variant="label" maxScale={MAX_SCALE}>
          {weekAndMonth}
        </AppText>
      </Row>
      {outsideNote && (
        <AppText variant="caption" color="textSecondary" maxScale={MAX_SCALE}>
          {outsideNote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 14, paddingVertical: 10, gap: SPACING.xxs, borderRadius: RADIUS.card },
  result: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
});
