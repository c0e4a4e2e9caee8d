import { z } from 'zod';
import type { IsoDate, IsoDateTime } from '@/src/shared/dates/calendarDate';

/** The settings that a full backup carries. */
export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb', 'st']),
  heightCm: z.number().positive().nullable(),
  referenceBandsVisible: z.boolean(),
  babyDrawingVisible: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type WeightUnit = Preferences['weightUnit'];

export type ReminderType = 'appointment' | 'newWeek' | 'backup';

/** Preferences, plus device state that is not backed up. */
export interface Settings extends Preferences {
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
  lastBackupAt: null,
  calendarScrollAnchor: null,
  calendarScrolledOn: null,
  revealedPregnancyIds: [],
  enabledReminders: null,
};
