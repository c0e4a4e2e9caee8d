import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { useStorage } from '@/src/shared/database/useStorage';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { PhotoSource, PickedPhoto } from '@/src/shared/services/photoServices';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';
import type { DiaryEditSession } from './DiaryEditSession';
import type { PhotoKind } from './diaryRecords';
import { importPhoto } from './importPhoto';
import { clearPhotoCache, deleteCachedPath } from './photoCache';
import { formatImportFailure } from './photoImportText';
import { usePhotoPicker } from './usePhotoPicker';

/** `totalCount` is 0 while the picker is open. */
export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface FailedPhoto extends PickedPhoto {
  error: unknown;
}

export interface PhotoImport {
  /** Null when no picker is open and no photo is being added. */
  progress: ImportProgress | null;
  /** Camera photos that could not be stored. They exist nowhere else, so they are kept until the edit ends. */
  failedPhotos: FailedPhoto[];
  /** The day on which each photo that this editor added was taken, by photo id. */
  takenDates: Record<string, IsoDate | null>;
  pickPhotos: (source: PhotoSource, selectionLimit: number) => void;
  /** Resolves to the number of photos that failed again. */
  retryFailedPhotos: () => Promise<number>;
}

/** Adds picked photos of type `kind` to `session`, one at a time. `recoveredUris` are added on mount. */
export function usePhotoImport(
  session: DiaryEditSession,
  kind: PhotoKind,
  recoveredUris?: string[],
): PhotoImport {
  const services = useServices();
  const storage = useStorage();
  const { reportUnexpectedError } = useCrashReporter();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failedPhotos, setFailedPhotos] = useState<FailedPhoto[]>([]);
  const [takenDates, setTakenDates] = useState<PhotoImport['takenDates']>({});
  const openPicker = usePhotoPicker();
  const isRunning = useRef(false);

  function addPhoto({ uri, takenDate }: PickedPhoto): Promise<void> {
    return importPhoto(services, uri, async (image) => {
      const photoId = await storage.runOperation((database) => session.addPhoto(database, image, kind));
      if (photoId !== null) setTakenDates((dates) => ({ ...dates, [photoId]: takenDate }));
    });
  }

  async function importPhotos(photos: PickedPhoto[]): Promise<FailedPhoto[]> {
    const failures: FailedPhoto[] = [];
    for (const [completedCount, photo] of photos.entries()) {
      setProgress({ completedCount, totalCount: photos.length });
      await addPhoto(photo).catch((error: unknown) => failures.push({ ...photo, error }));
    }
    for (const { error } of failures) reportUnexpectedError(error);
    if (failures[0] && !session.isEnded()) showToast(formatImportFailure(failures.length, failures[0].error));
    return failures;
  }

  /** Returns the photos to keep for a retry. */
  async function pickAndImport(source: PhotoSource, selectionLimit: number): Promise<FailedPhoto[]> {
    const failures = await importPhotos(await openPicker(source, selectionLimit));
    if (source === 'camera') return [...failedPhotos, ...failures];
    for (const { uri } of failures) deleteCachedPath(services.fileSystem, uri);
    return failedPhotos;
  }

  /** Resolves to the number of photos that are kept for a retry. */
  async function runImport(task: () => Promise<FailedPhoto[]>): Promise<number> {
    if (isRunning.current) return failedPhotos.length;
    isRunning.current = true;
    setProgress({ completedCount: 0, totalCount: 0 });
    session.recordPendingPick(kind);
    // Android can kill the app behind the picker. A failed write is reported by the form, and does not stop the pick.
    await storage.runOperation(session.writeDraft).catch(() => undefined);
    const keptPhotos = await task();
    if (keptPhotos.length === 0) clearPhotoCache(services.fileSystem);
    setFailedPhotos(keptPhotos);
    setProgress(null);
    isRunning.current = false;
    return keptPhotos.length;
  }

  const importRecoveredPhotos = useEffectEvent(() => {
    if (recoveredUris)
      void runImport(() => importPhotos(recoveredUris.map((uri) => ({ uri, takenDate: null }))));
  });
  useEffect(() => importRecoveredPhotos(), []);

  return {
    progress,
    failedPhotos,
    takenDates,
    pickPhotos: (source, selectionLimit) => void runImport(() => pickAndImport(source, selectionLimit)),
    retryFailedPhotos: () => runImport(() => importPhotos(failedPhotos)),
  };
}
