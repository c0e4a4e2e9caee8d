import { z } from 'zod';
import type { IsoDate, IsoDateTime } from '@/src/shared/dates/calendarDate';
import type { Language } from '@/src/shared/i18n/language';

/** The regions that have guidance of their own, by ISO 3166-1 code. */
export const regionSchema = z.enum(['JP', 'GB', 'other']);
export type Region = z.infer<typeof regionSchema>;

/** The settings that a full backup carries. */
export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb', 'st']),
  heightCm: z.number().positive().nullable(),
  referenceBandsVisible: z.boolean(),
  babyDrawingVisible: z.boolean(),
  /** Null follows the phone. */
  region: regionSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type WeightUnit = Preferences['weightUnit'];

export type ReminderType = 'appointment' | 'newWeek' | 'backup';

/** Preferences, plus device state that is not backed up. */
export interface Settings extends Preferences {
  /** Null follows the phone. */
  language: Language | null;
  lastBackupAt: IsoDateTime | null;
  calendarScrollAnchor: IsoDate | null;
  /** The date on which the anchor was stored. */
  calendarScrolledOn: IsoDate | null;
  /** The losses whose photos and baby weights the user has asked to see. */
  revealedPregnancyIds: string[];
  /** Null until the user has been offered reminders. */
  enabledReminders: ReminderType[] | null;
}

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'kg',
  heightCm: null,
  referenceBandsVisible: true,
  babyDrawingVisible: true,
  region: null,
  language: null,
  lastBackupAt: null,
  calendarScrollAnchor: null,
  calendarScrolledOn: null,
  revealedPregnancyIds: [],
  enabledReminders: null,
};
