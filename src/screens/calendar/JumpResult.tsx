import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { getJumpDate, type CalendarJump } from '@/src/shared/calendar/calendarJump';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatRelativeDate, formatWeekCount } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { SaveDateButton } from './SaveDateButton';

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
  onClose: () => void;
}

export function JumpResult({ jump, onClose }: JumpResultProps): ReactElement {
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
      <View style={styles.answer}>
        <AppText variant="caption" color="textSecondary" maxScale={MAX_SCALE}>
          {question}
        </AppText>
        <AppText variant="heading" maxScale={MAX_SCALE}>
          {formatFullDate(date)}
        </AppText>
      </View>
      {outsideNote && (
        <AppText variant="caption" color="textSecondary" maxScale={MAX_SCALE}>
          {outsideNote}
        </AppText>
      )}
      <Row style={styles.footer}>
        <AppText variant="label" maxScale={MAX_SCALE} style={styles.week}>
          {weekAndMonth}
        </AppText>
        <SaveDateButton date={date} />
      </Row>
      <PressableView aria-label={t`Close the result`} onPress={onClose} style={styles.close}>
        <Icon name="close" size={20} color="textSecondary" />
      </PressableView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 14, paddingTop: 10, borderRadius: RADIUS.card },
  answer: { paddingRight: 28 },
  footer: { flexWrap: 'nowrap' },
  week: { flex: 1, paddingVertical: SPACING.xs },
  close: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
