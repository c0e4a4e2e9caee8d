import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  textSchema,
  timeSchema,
  timestampFields,
} from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const bloodPressureSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  date: dateSchema,
  time: timeSchema,
  systolic: z.int().positive(),
  diastolic: z.int().positive(),
  note: textSchema,
  ...timestampFields,
});

export type BloodPressure = z.infer<typeof bloodPressureSchema>;

export const BLOOD_PRESSURE_TYPE: RecordType<BloodPressure> = {
  name: 'blood_pressure',
  schema: bloodPressureSchema,
  orderBy: 'date, time, id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) =>
    plural(count, { one: '# blood pressure reading', other: '# blood pressure readings' }),
};
