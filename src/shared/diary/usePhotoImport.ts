import { msg, t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { useStorage } from '@/src/shared/database/useStorage';
import type { PhotoSource, SystemSettings } from '@/src/shared/services/photoServices';
import { useServices } from '@/src/shared/services/useServices';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';
import type { DiaryEditSession } from './DiaryEditSession';
import type { PhotoKind } from './diaryRecords';
import { importPhoto } from './importPhoto';
import { clearPhotoCache, deleteCachedPath } from './photoCache';
import { formatImportFailure, formatPickerFailure } from './photoImportText';

const PERMISSION_TEXTS = {
  camera: {
    title: msg`Camera access is off`,
    message: msg`To take a photo, allow Tenmoon to use the camera in your phone’s settings. You can still write and save this entry.`,
  },
  library: {
    title: msg`Photo access is off`,
    message: msg`To choose photos, allow Tenmoon to use your photos in your phone’s settings. You can still write and save this entry.`,
  },
};

/** `totalCount` is 0 while the picker is open. */
export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface FailedPhoto {
  uri: string;
  error: unknown;
}

export interface PhotoImport {
  /** Null when no picker is open and no photo is being added. */
  progress: ImportProgress | null;
  /** Camera photos that could not be stored. They exist nowhere else, so they are kept until the edit ends. */
  failedPhotos: FailedPhoto[];
  pickPhotos: (source: PhotoSource, selectionLimit: number) => void;
  /** Resolves to the number of photos that failed again. */
  retryFailedPhotos: () => Promise<number>;
}

async function explainDeniedPermission(source: PhotoSource, systemSettings: SystemSettings): Promise<void> {
  const { title, message } = PERMISSION_TEXTS[source];
  const choice = await showDialog({
    title: t(title),
    message: t(message),
    actions: [{ label: t`Open settings`, value: 'settings' }],
    cancelLabel: t`Not now`,
  });
  if (choice === null) return;
  await systemSettings
    .openSettings()
    .catch(() => showToast(t`Open your phone’s settings and choose Tenmoon.`));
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
  const isRunning = useRef(false);

  async function importPhotos(uris: string[]): Promise<FailedPhoto[]> {
    const failures: FailedPhoto[] = [];
    for (const [completedCount, uri] of uris.entries()) {
      setProgress({ completedCount, totalCount: uris.length });
      await importPhoto(services, uri, (image) =>
        storage.runOperation((database) => session.addPhoto(database, image, kind)),
      ).catch((error: unknown) => failures.push({ uri, error }));
    }
    for (const { error } of failures) reportUnexpectedError(error);
    if (failures[0] && !session.isEnded()) showToast(formatImportFailure(failures.length, failures[0].error));
    return failures;
  }

  /** Returns the photos to keep for a retry. */
  async function pickAndImport(source: PhotoSource, selectionLimit: number): Promise<FailedPhoto[]> {
    const result = await services.photoPicker.pickPhotos(source, selectionLimit).catch((error: unknown) => {
      reportUnexpectedError(error);
      showToast(formatPickerFailure(source, error));
    });
    if (result?.status === 'denied') void explainDeniedPermission(source, services.systemSettings);
    const failures =
      result?.status === 'picked' ? await importPhotos(result.photos.map(({ uri }) => uri)) : [];
    if (source === 'camera') return [...failedPhotos, ...failures];
    for (const { uri } of failures) deleteCachedPath(services.fileSystem, uri);
    return failedPhotos;
  }

  /** A failed write does not stop the picker. The form reports it at its next change. */
  async function pinDraft(isPinned: boolean): Promise<void> {
    session.setDraftPinned(isPinned);
    await storage.runOperation(session.writeDraft).catch(() => undefined);
  }

  /** Resolves to the number of photos that are kept for a retry. */
  async function runImport(task: () => Promise<FailedPhoto[]>): Promise<number> {
    if (isRunning.current) return failedPhotos.length;
    isRunning.current = true;
    setProgress({ completedCount: 0, totalCount: 0 });
    await pinDraft(true);
    const keptPhotos = await task();
    if (keptPhotos.length === 0) {
      clearPhotoCache(services.fileSystem);
      await pinDraft(false);
    }
    setFailedPhotos(keptPhotos);
    setProgress(null);
    isRunning.current = false;
    return keptPhotos.length;
  }

  const importRecoveredPhotos = useEffectEvent(() => {
    if (recoveredUris) void runImport(() => importPhotos(recoveredUris));
  });
  useEffect(() => importRecoveredPhotos(), []);

  return {
    progress,
    failedPhotos,
    pickPhotos: (source, selectionLimit) => void runImport(() => pickAndImport(source, selectionLimit)),
    retryFailedPhotos: () => runImport(() => importPhotos(failedPhotos.map(({ uri }) => uri))),
  };
}
