import { selectFirstRow } from '@/src/shared/database/sql';
import { saveVersionedRow } from '@/src/shared/database/versionedRows';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { buildQuestionFields, listQuestions, type Question } from './appointmentQuestions';
import { APPOINTMENT_TYPE, type ClinicAppointment } from './appointmentRecord';

/** Returns the pregnancy's appointments, earliest first. One without a time comes last on its date. */
export function selectAppointments(
  database: SqlConnection,
  pregnancyId: string,
): Promise<ClinicAppointment[]> {
  return database.selectRows(
    'SELECT * FROM clinic_appointment WHERE pregnancyId = ? ORDER BY date, time NULLS LAST, createdAt',
    [pregnancyId],
  );
}

export interface QuestionUpdate {
  appointmentId: string;
  updateList: (questions: Question[]) => Question[];
}

/** Applies `updateList` to the stored questions, so that of two quick taps the second does not undo the first. */
export async function updateQuestions(
  database: SqlConnection,
  { appointmentId, updateList }: QuestionUpdate,
  now: Date,
): Promise<void> {
  const stored = await selectFirstRow<ClinicAppointment>(
    database,
    'SELECT * FROM clinic_appointment WHERE id = ?',
    [appointmentId],
  );
  if (!stored) return;
  const fields = buildQuestionFields(updateList(listQuestions(stored)), stored);
  await saveVersionedRow(database, APPOINTMENT_TYPE, { ...stored, ...fields }, now);
}
