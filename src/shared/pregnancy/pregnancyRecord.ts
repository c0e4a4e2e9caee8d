import { z } from 'zod';
import { dateSchema, idSchema, timestampFields } from '@/src/shared/database/columnSchemas';
import type { Table } from '@/src/shared/database/sql';

export const pregnancySchema = z
  .object({
    id: idSchema,
    dueDate: dateSchema,
    basis: z.enum(['dueDate', 'lmp']),
    lmpDate: dateSchema.nullable().default(null),
    endDate: dateSchema.nullable().default(null),
    outcome: z.enum(['birth', 'ended']).nullable().default(null),
    ...timestampFields,
  })
  .refine(({ endDate, outcome }) => (endDate === null) === (outcome === null), {
    error: 'endDateAndOutcomeDisagree',
  });

export type Pregnancy = z.infer<typeof pregnancySchema>;

export const PREGNANCY_TABLE: Table<Pregnancy> = { name: 'pregnancy', schema: pregnancySchema };
