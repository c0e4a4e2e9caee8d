import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  createOptionalSchema,
  dateSchema,
  idSchema,
  textSchema,
  timeSchema,
  timestampFields,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const clinicAppointmentSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  date: dateSchema,
  time: timeSchema.nullable(),
  title: textSchema,
  /** One question a line. */
  note: textSchema,
  /** The lines of `note` that are checked off, one a line. */
  askedQuestions: createOptionalSchema(textSchema),
  location: createOptionalSchema(textSchema),
  ...timestampFields,
});

export type ClinicAppointment = z.infer<typeof clinicAppointmentSchema>;

export const APPOINTMENT_TYPE: RecordType<ClinicAppointment> = {
  name: 'clinic_appointment',
  schema: clinicAppointmentSchema,
  orderBy: 'date, time, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# appointment', other: '# appointments' }),
};
