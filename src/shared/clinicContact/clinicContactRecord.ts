import { plural } from '@lingui/core/macro';
import { z } from 'zod';
import { idSchema, textSchema, timestampFields } from '@/src/shared/database/columnSchemas';
import type { RecordType } from '@/src/shared/database/RecordType';
import { mergeVersionedRows } from '@/src/shared/database/versionedRows';

const clinicContactSchema = z.object({
  id: idSchema,
  pregnancyId: idSchema,
  name: textSchema,
  phoneNumber: textSchema,
  ...timestampFields,
});

export type ClinicContact = z.infer<typeof clinicContactSchema>;

export const CLINIC_CONTACT_TYPE: RecordType<ClinicContact> = {
  name: 'clinic_contact',
  schema: clinicContactSchema,
  isDetail: true,
  orderBy: 'id',
  mergeRows: mergeVersionedRows,
  formatCount: (count) => plural(count, { one: '# clinic number', other: '# clinic numbers' }),
};
