import type { IsoDate } from '@/src/shared/domain/calendarDate';

export type DiaryParams = {
  DiaryEntry: { entryId: string };
  DiaryEditor: { entryId?: string; date?: IsoDate };
};
