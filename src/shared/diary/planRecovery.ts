import type { AppStorage } from '@/src/shared/database/AppStorage';
import { DAY_MS, type IsoDate } from '@/src/shared/dates/calendarDate';
import { selectPregnancies } from '@/src/shared/pregnancy/pregnancyRepository';
import type { AppServices } from '@/src/shared/services/AppServices';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectDrafts } from './diaryDraftRepository';
import type { PhotoKind } from './diaryRecords';
import { readPendingPick, type DraftPick } from './pendingPick';
import { clearPhotoCache, findInterruptedPhotoUris } from './photoCache';

/** An older draft was kept on purpose, and only the Diary lists it. */
const MAX_OFFERED_DRAFT_AGE_MS = DAY_MS;

interface EditorParams {
  entryId?: string;
  date?: IsoDate;
  photoKind?: PhotoKind;
  recoveredUris: string[];
}

export type RecoveryPlan =
  | { type: 'openPregnancy'; pregnancyId: string }
  | { type: 'addPhotos'; editorParams: EditorParams }
  | { type: 'offerImport' }
  | { type: 'offerDraft'; draftId: string };

/** Photos whose destination is unknown or gone start a new entry, and never join another draft. */
async function planPhotoRecovery(
  database: SqlConnection,
  openPregnancyId: string,
  pick: DraftPick | null,
  recoveredUris: string[],
): Promise<RecoveryPlan> {
  const pregnancies = await selectPregnancies(database);
  if (!pick || !pregnancies.some(({ id }) => id === pick.pregnancyId))
    return { type: 'addPhotos', editorParams: { recoveredUris } };

  const { pregnancyId, draftId, date, kind } = pick;
  if (pregnancyId !== openPregnancyId) return { type: 'openPregnancy', pregnancyId };
  // The editor starts an entry under a given id only if it gets a date too.
  const canOpenId =
    date !== null || (await selectDrafts(database, pregnancyId)).some(({ id }) => id === draftId);
  const entryId = canOpenId ? draftId : undefined;
  return {
    type: 'addPhotos',
    editorParams: { entryId, date: date ?? undefined, photoKind: kind, recoveredUris },
  };
}

/** Returns what to do at launch about interrupted work. Clears the photo cache unless an entry needs its files. */
export async function planRecovery(
  { clock, fileSystem, photoPicker }: Pick<AppServices, 'clock' | 'fileSystem' | 'photoPicker'>,
  storage: AppStorage,
  pregnancyId: string,
): Promise<RecoveryPlan | null> {
  const uris = await findInterruptedPhotoUris(fileSystem, photoPicker);
  const pick = await readPendingPick(fileSystem);
  if (pick?.destination === 'importByDate') {
    // These are copies, whose originals are still in the library.
    clearPhotoCache(fileSystem);
    return { type: 'offerImport' };
  }
  if (uris.length > 0)
    return storage.runOperation((database) => planPhotoRecovery(database, pregnancyId, pick, uris));

  clearPhotoCache(fileSystem);
  const [draft] = await storage.runOperation((database) => selectDrafts(database, pregnancyId));
  const isRecent = draft && clock.getNow().getTime() - Date.parse(draft.updatedAt) < MAX_OFFERED_DRAFT_AGE_MS;
  return isRecent ? { type: 'offerDraft', draftId: draft.id } : null;
}
