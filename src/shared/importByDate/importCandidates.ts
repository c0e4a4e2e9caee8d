import { isDateInRange, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import { readPhotoFingerprint } from '@/src/shared/diary/photoFingerprint';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { PickedPhoto } from '@/src/shared/services/photoServices';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';

/** A picked photo that the diary does not have yet. */
export interface ImportCandidate extends PickedPhoto {
  /** The date of its entry. Null until the user chooses one, if `takenDate` is missing or out of range. */
  date: IsoDate | null;
}

export interface DayChoices {
  kind: PhotoKind;
  isIncluded: boolean;
}

export interface ImportDay extends DayChoices {
  date: IsoDate;
  uris: string[];
}

/** Leaves out each photo whose fingerprint is in `storedFingerprints`, or that `photos` holds twice. */
export async function listCandidates(
  fileSystem: FileSystem,
  photos: PickedPhoto[],
  storedFingerprints: string[],
  range: DateRange,
): Promise<ImportCandidate[]> {
  const seenFingerprints = new Set(storedFingerprints);
  const candidates: ImportCandidate[] = [];
  for (const { uri, takenDate } of photos) {
    await yieldIfBusy();
    const fingerprint = readPhotoFingerprint(fileSystem, uri) ?? uri;
    if (seenFingerprints.has(fingerprint)) continue;
    seenFingerprints.add(fingerprint);
    candidates.push({
      uri,
      takenDate,
      date: takenDate && isDateInRange(takenDate, range) ? takenDate : null,
    });
  }
  return candidates;
}

/** Stays true after the user has chosen a date, so that the choice can be changed. */
export function hasNoOwnDate({ date, takenDate }: ImportCandidate): boolean {
  return date === null || date !== takenDate;
}

/** Groups the candidates that have a date, oldest day first. */
export function groupByDay(
  candidates: ImportCandidate[],
  getChoices: (date: IsoDate) => DayChoices,
): ImportDay[] {
  const dates = [...new Set(candidates.flatMap(({ date }) => date ?? []))].sort();
  return dates.map((date) => ({
    date,
    uris: candidates.filter((candidate) => candidate.date === date).map(({ uri }) => uri),
    ...getChoices(date),
  }));
}

export function countPhotos(days: ImportDay[]): number {
  return days.reduce((count, { uris }) => count + uris.length, 0);
}
