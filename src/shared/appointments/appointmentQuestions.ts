import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { ClinicAppointment } from './appointmentRecord';

export interface Question {
  text: string;
  isAsked: boolean;
}

type QuestionFields = Pick<ClinicAppointment, 'note' | 'askedQuestions'>;

/** The unasked questions of the appointments on `date`. */
export interface QuestionOffer {
  date: IsoDate;
  texts: string[];
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Returns one question for each line of `note` that is not blank. */
export function listQuestions({ note, askedQuestions }: QuestionFields): Question[] {
  const askedTexts = splitLines(askedQuestions ?? '');
  return splitLines(note).map((text) => ({ text, isAsked: askedTexts.includes(text) }));
}

function joinQuestions(questions: readonly Question[]): string {
  return questions.flatMap(({ text }) => splitLines(text)).join('\n');
}

/** Returns the columns that store `questions`. A column of `stored` whose lines are unchanged keeps its exact value. */
export function buildQuestionFields(
  questions: readonly Question[],
  stored: QuestionFields = { note: '', askedQuestions: null },
): QuestionFields {
  const note = joinQuestions(questions);
  const askedQuestions = joinQuestions(questions.filter(({ isAsked }) => isAsked));
  return {
    note: note === joinQuestions(listQuestions(stored)) ? stored.note : note,
    askedQuestions: askedQuestions === (stored.askedQuestions ?? '') ? stored.askedQuestions : askedQuestions,
  };
}

/**
 * Returns what a visit on `visitDate` is offered: the unasked questions of the latest earlier date, up to `today`,
 * that has any questions, without those that a later appointment holds. `appointments` must be sorted by date.
 */
export function findQuestionOffer(
  appointments: readonly ClinicAppointment[],
  visitDate: IsoDate,
  today: IsoDate,
): QuestionOffer | null {
  const date = appointments
    .filter((appointment) => appointment.date < visitDate && appointment.date <= today)
    .filter(({ note }) => note.trim() !== '')
    .at(-1)?.date;
  if (date === undefined || visitDate < today) return null;

  const laterTexts = appointments
    .filter((appointment) => appointment.date > date)
    .flatMap(({ note }) => splitLines(note));
  const texts = appointments
    .filter((appointment) => appointment.date === date)
    .flatMap(listQuestions)
    .filter(({ text, isAsked }) => !isAsked && !laterTexts.includes(text))
    .map(({ text }) => text);
  return texts.length > 0 ? { date, texts: [...new Set(texts)] } : null;
}
