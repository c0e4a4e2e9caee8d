import { z } from 'zod';

export const SCENARIOS = [
  'empty',
  'sample',
  'large',
  'twins',
  'born',
  'ended',
  'second',
  'large-three',
] as const;
export const FAULTS = ['camera-denied', 'library-denied', 'disk-full', 'database-error'] as const;

const previewOptionsSchema = z.object({
  today: z.iso.date().optional(),
  scenario: z.enum(SCENARIOS).optional(),
  fault: z.enum(FAULTS).optional(),
  /** `off` leaves the stored scenario unchanged, so a reload discards every change. */
  persist: z.literal('off').optional(),
  fontScale: z.coerce.number().positive().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
