import type { IsoDateTime } from './calendarDate';
import { mergeById } from './mergeById';
import { MAX_PHOTOS_PER_ENTRY, type DiaryPhoto } from './records';
import type { RecordSet } from './recordSet';

type Diary = Pick<RecordSet, 'entries' | 'photos'>;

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

/** Merges entries and photos by their own ids. Every photo on the phone stays in its entry, with its file. */
export function mergeDiary(phone: Diary, incoming: Diary, { now, createId }: OverflowEntryOptions): Diary {
  const phoneEntries = new Set(phone.entries);
  const phonePhotoIds = new Set(phone.photos.map((photo) => photo.id));
  const phonePhotosByEntry = groupPhotosByEntry(phone.photos);
  const incomingPhotosByEntry = groupPhotosByEntry(incoming.photos);
  const merged: Diary = { entries: [], photos: [] };

  for (const entry of mergeById(phone.entries, incoming.entries)) {
    const incomingPhotos = incomingPhotosByEntry.get(entry.id) ?? [];
    const photos = [
      ...(phonePhotosByEntry.get(entry.id) ?? []),
      ...incomingPhotos.filter((photo) => !phonePhotoIds.has(photo.id)),
    ];
    const overflowPhotos = photos.splice(MAX_PHOTOS_PER_ENTRY);
    const orderedPhotos = phoneEntries.has(entry) ? photos : applyNewerLayout(photos, incomingPhotos);
    merged.entries.push(entry);
    merged.photos.push(...assignPhotos(orderedPhotos, entry.id));

    if (overflowPhotos.length > 0) {
      const overflowEntry = { ...entry, id: createId(), body: '', createdAt: now, updatedAt: now };
      merged.entries.push(overflowEntry);
      merged.photos.push(...assignPhotos(overflowPhotos, overflowEntry.id));
    }
  }
  return merged;
}
