import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { textSchema } from '@/src/shared/database/columnSchemas';
import { createTextSchema } from '@/src/shared/forms/formRules';
import type { ClinicContact } from './clinicContactRecord';
import { getDialableNumber } from './phoneNumber';

export const MAX_CLINIC_NAME_LENGTH = 80;

type ClinicContactValues = Pick<ClinicContact, 'name' | 'phoneNumber'>;

export function createClinicContactSchema(): z.ZodType<ClinicContactValues, ClinicContactValues> {
  return z.object({
    name: createTextSchema(MAX_CLINIC_NAME_LENGTH).trim(),
    phoneNumber: textSchema.trim().refine((text) => getDialableNumber(text) !== null, {
      error: t`Enter one phone number, in digits.`,
    }),
  });
}
