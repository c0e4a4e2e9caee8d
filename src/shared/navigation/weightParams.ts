import type { BabyNumber } from '@/src/shared/babies/babyRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';

export type WeightParams = {
  WeightEditor: { subject: WeightSubject; babyNumber?: BabyNumber; weightId?: string; date?: IsoDate };
  BloodPressure: undefined;
  BloodPressureEditor: { readingId?: string; date?: IsoDate } | undefined;
  ClinicSummary: undefined;
  Units: undefined;
  PrePregnancy: undefined;
};
