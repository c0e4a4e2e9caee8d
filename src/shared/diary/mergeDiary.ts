import { isNewerRow } from '@/src/shared/database/versionedRows';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { MAX_PHOTOS_PER_ENTRY, type DiaryEntry, type DiaryPhoto } from './diaryRecords';

interface Diary {
  entries: DiaryEntry[];
  photos: DiaryPhoto[];
}

/** Supplies the id and timestamps of an entry that holds photos beyond the sixth. */
export interface OverflowEntryOptions {
  now: IsoDateTime;
  createId: () => string;
}

/** Returns each entry's photos by `entryId`, in display order. */
export function groupPhotosByEntry(photos: readonly DiaryPhoto[]): Map<string, DiaryPhoto[]> {
  const groups = new Map<string, DiaryPhoto[]>();
  for (const photo of [...photos].sort((first, second) => first.order - second.order)) {
    const group = groups.get(photo.entryId) ?? [];
    group.push(photo);
    groups.set(photo.entryId, group);
  }
  return groups;
}

/** Gives `photos` the kinds and order of `newerPhotos`. Photos that it lacks come last. */
function applyNewerLayout(photos: DiaryPhoto[], newerPhotos: DiaryPhoto[]): DiaryPhoto[] {
  const sharedPhotos = newerPhotos.flatMap(({ id, kind }) =>
    photos.filter((photo) => photo.id === id).map((photo) => ({ ...photo, kind })),
  );
  return [...sharedPhotos, ...photos.filter((photo) => !newerPhotos.some(({ id }) => id === photo.id))];
}

function assignPhotos(photos: DiaryPhoto[], entryId: string): DiaryPhoto[] {
  return photos.map((photo, order) => ({ ...photo, entryId, order }));
}

/** Returns whether the incoming `entry` only repeats photos that a local entry of the same date and title holds. */
function isRedundantEntry(entry: DiaryEntry, photos: DiaryPhoto[], local: Diary): boolean {
  function isRepeated({ id }: DiaryPhoto): boolean {
    const localEntryId = local.photos.find((photo) => photo.id === id)?.entryId;
    const localEntry = local.entries.find((candidate) => candidate.id === localEntryId);
    return localEntry?.date === entry.date && localEntry.title === entry.title;
  }
  return entry.body === '' && photos.length > 0 && photos.every(isRepeated);
}

/**
 * Takes a diary whose rows are merged by id, and gives each entry's photos the kinds and order of its newer copy.
 * Every local photo stays in its entry, and photos beyond the sixth go into a new one.
 */
export function arrangeMergedPhotos(
  merged: Diary,
  local: Diary,
  incoming: Diary,
  { now, createId }: OverflowEntryOptions,
): Diary {
  const localEntries = new Map(local.entries.map((entry) => [entry.id, entry]));
  const localPhotoIds = new Set(local.photos.map(({ id }) => id));
  const mergedPhotosByEntry = groupPhotosByEntry(merged.photos);
  const incomingPhotosByEntry = groupPhotosByEntry(incoming.photos);
  const result: Diary = { entries: [], photos: [] };

  for (const entry of merged.entries) {
    const localEntry = localEntries.get(entry.id);
    const incomingPhotos = incomingPhotosByEntry.get(entry.id) ?? [];
    const entryPhotos = mergedPhotosByEntry.get(entry.id) ?? [];
    // Two phones that merge each other's backups each create an overflow entry for the same photos.
    if (!localEntry && entryPhotos.length === 0 && isRedundantEntry(entry, incomingPhotos, local)) continue;
    const photos = [
      ...entryPhotos.filter(({ id }) => localPhotoIds.has(id)),
      ...entryPhotos.filter(({ id }) => !localPhotoIds.has(id)),
    ];
    const overflowPhotos = photos.splice(MAX_PHOTOS_PER_ENTRY);
    const isIncomingNewer = !localEntry || isNewerRow(entry, localEntry);
    result.entries.push(entry);
    result.photos.push(
      ...assignPhotos(isIncomingNewer ? applyNewerLayout(photos, incomingPhotos) : photos, entry.id),
    );

    if (overflowPhotos.length > 0) {
      const overflowEntry = { ...entry, id: createId(), body: '', createdAt: now, updatedAt: now };
      result.entries.push(overflowEntry);
      result.photos.push(...assignPhotos(overflowPhotos, overflowEntry.id));
    }
  }
  return result;
}
