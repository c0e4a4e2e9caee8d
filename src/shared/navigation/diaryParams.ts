import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { PhotoFilter } from '@/src/shared/diary/diaryPhotos';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';

export type DiaryParams = {
  /** `photoId` is the first photo shown. */
  DiaryEntry: { entryId: string; photoId?: string };
  DiaryEditor: {
    /** A stored entry or a draft. Without it, the editor opens a new entry. */
    entryId?: string;
    /** The date of a new entry. */
    date?: IsoDate;
    /** The type that added photos start with. */
    photoKind?: PhotoKind;
    /** Photos that were picked before the app was killed. The editor adds them when it opens. */
    recoveredUris?: string[];
  };
  /** `photoId` is the first page shown. */
  PhotoViewer: { photoId: string; filter: PhotoFilter };
  /** `photoKind` is the type that each day starts with. */
  ImportByDate: { photoKind?: PhotoKind } | undefined;
  FoundPhotos: undefined;
};
