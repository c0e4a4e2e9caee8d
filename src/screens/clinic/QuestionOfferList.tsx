import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { findQuestionOffer, type Question } from '@/src/shared/appointments/appointmentQuestions';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface QuestionOfferListProps {
  visitDate: IsoDate;
  /** The visit's own questions, which are not offered. */
  questions: readonly Question[];
  onAdd: (questions: Question[]) => void;
}

/** The questions that were left unasked at the previous visit. After a loss, none is offered. */
export function QuestionOfferList({
  visitDate,
  questions,
  onAdd,
}: QuestionOfferListProps): ReactElement | null {
  const { colors } = useTheme();
  const { areAppointmentsVisible } = usePregnancyPolicy();
  const offer = findQuestionOffer(useAppointmentRecords().data ?? [], visitDate, useToday());
  const offeredQuestions = (offer?.texts ?? [])
    .filter((text) => !questions.some((question) => question.text.trim() === text))
    .map((text) => ({ text, isAsked: false }));
  if (!offer || offeredQuestions.length === 0 || !areAppointmentsVisible) return null;

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <AppText variant="captionLabel" color="textSecondary">
        {t`Not asked on ${{ date: formatMonthDay(offer.date) }}`}
      </AppText>
      {offeredQuestions.map((question) => (
        <PressableView
          key={question.text}
          aria-label={t`Bring along: ${{ question: question.text }}`}
          onPress={() => onAdd([question])}
          style={styles.row}
        >
          <Icon name="plus-circle-outline" />
          <AppText style={styles.text}>{question.text}</AppText>
        </PressableView>
      ))}
      {offeredQuestions.length > 1 && (
        <Button label={t`Bring them all along`} variant="text" onPress={() => onAdd(offeredQuestions)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginBottom: SPACING.md,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.thumbnail,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
