import type { BabyNumber } from '@/src/shared/babies/babyRecord';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';

export type WeightParams = {
  WeightEditor: { subject: WeightSubject; babyNumber?: BabyNumber; weightId?: string; date?: IsoDate };
  Units: undefined;
  PrePregnancy: undefined;
};
