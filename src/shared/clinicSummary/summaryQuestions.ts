import { plural, t } from '@lingui/core/macro';
import { listQuestions } from '@/src/shared/appointments/appointmentQuestions';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import type { SummaryQuestions } from './ClinicSummary';
import { estimateTextWidth, truncateText } from './textWidth';

/** The narrowest line of any platform's page, less the room that wrapping at a word leaves empty. */
const LINE_WIDTH_EM = 46;
const MAX_LINES_PER_QUESTION = 6;

/**
 * Returns the unasked questions of today's appointments, or else of those on the next date that has any, as far as they
 * fit `maxLineCount`. `appointments` must be sorted by date.
 */
export function buildSummaryQuestions(
  appointments: readonly ClinicAppointment[],
  today: IsoDate,
  maxLineCount: number,
): SummaryQuestions | null {
  const visitDate = appointments.find(({ date }) => date >= today)?.date;
  const questions = appointments
    .filter(({ date }) => date === visitDate)
    .flatMap(listQuestions)
    .filter(({ isAsked }) => !isAsked);
  if (visitDate === undefined || questions.length === 0) return null;

  let lineCount = 0;
  const texts = questions
    .map(({ text }) => truncateText(text, MAX_LINES_PER_QUESTION * LINE_WIDTH_EM))
    .filter((text) => (lineCount += Math.ceil(estimateTextWidth(text) / LINE_WIDTH_EM)) <= maxLineCount);
  const omittedCount = questions.length - texts.length;
  const date = formatShortDate(visitDate);
  return {
    title: t`Questions`,
    caption: joinDetails(
      t`For ${date}`,
      omittedCount > 0 && plural(omittedCount, { one: '# more did not fit', other: '# more did not fit' }),
    ),
    texts,
  };
}
