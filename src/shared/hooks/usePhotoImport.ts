import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PhotoKind } from '@/src/shared/domain/records';
import { formatCount } from '@/src/shared/formatting/numbers';
import { useServices } from '@/src/shared/services/AppServices';
import type { PhotoSource, SystemSettings } from '@/src/shared/services/photoServices';
import type { DiaryEditSession } from '@/src/shared/storage/DiaryEditSession';
import { importPhoto } from '@/src/shared/storage/importPhoto';
import { clearPhotoCache, deleteCachedPath } from '@/src/shared/storage/photoCache';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';
import { useStorage } from './useStorage';

const PERMISSION_TEXTS = {
  camera: { title: 'Camera access is off', purpose: 'To take a photo, allow Tenmoon to use the camera' },
  library: { title: 'Photo access is off', purpose: 'To choose photos, allow Tenmoon to use your photos' },
};

/** `totalCount` is 0 while the picker is open. */
export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface PhotoImport {
  /** Null when no picker is open and no photo is being added. */
  progress: ImportProgress | null;
  /** Camera photos that could not be stored. They exist nowhere else, so they are kept until the edit ends. */
  failedCount: number;
  pickPhotos: (source: PhotoSource, selectionLimit: number) => void;
  retryFailedPhotos: () => void;
}

async function explainDeniedPermission(source: PhotoSource, systemSettings: SystemSettings): Promise<void> {
  const { title, purpose } = PERMISSION_TEXTS[source];
  const choice = await showDialog({
    title,
    message: `${purpose} in your phone’s settings. You can still write and save this entry.`,
    actions: [{ label: 'Open settings', value: 'settings' }],
    cancelLabel: 'Not now',
  });
  if (choice === null) return;
  await systemSettings
    .openSettings()
    .catch(() => showToast('Open your phone’s settings and choose Tenmoon.'));
}

function showImportFailure(photoCount: number): void {
  const subject = photoCount === 1 ? 'The photo' : formatCount(photoCount, 'photo');
  showToast(`${subject} couldn’t be saved. Your phone may be full. The rest of your entry is still here.`);
}

/** Adds picked photos of type `kind` to `session`, one at a time. `recoveredUris` are added on mount. */
export function usePhotoImport(
  session: DiaryEditSession,
  kind: PhotoKind,
  recoveredUris?: string[],
): PhotoImport {
  const services = useServices();
  const storage = useStorage();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const isRunning = useRef(false);

  /** Returns the URIs that failed. */
  async function importPhotos(uris: string[]): Promise<string[]> {
    const rejectedUris: string[] = [];
    for (const [completedCount, uri] of uris.entries()) {
      setProgress({ completedCount, totalCount: uris.length });
      await importPhoto(services, uri, (image) =>
        storage.runOperation((database) => session.addPhoto(database, image, kind)),
      ).catch(() => rejectedUris.push(uri));
    }
    if (rejectedUris.length > 0 && !session.isEnded()) showImportFailure(rejectedUris.length);
    return rejectedUris;
  }

  /** Returns the URIs to keep for a retry. */
  async function pickAndImport(source: PhotoSource, selectionLimit: number): Promise<string[]> {
    const result = await services.photoPicker.pickPhotos(source, selectionLimit).catch(() => null);
    if (result === null) showImportFailure(1);
    if (result?.status === 'denied') void explainDeniedPermission(source, services.systemSettings);
    const rejectedUris = result?.status === 'picked' ? await importPhotos(result.uris) : [];
    if (source === 'camera') return [...failedUris, ...rejectedUris];
    for (const uri of rejectedUris) deleteCachedPath(services.fileSystem, uri);
    return failedUris;
  }

  /** A failed write does not stop the picker. The form reports it at its next change. */
  async function pinDraft(isPinned: boolean): Promise<void> {
    session.setDraftPinned(isPinned);
    await storage.runOperation(session.writeDraft).catch(() => undefined);
  }

  async function runImport(task: () => Promise<string[]>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress({ completedCount: 0, totalCount: 0 });
    await pinDraft(true);
    const keptUris = await task();
    if (keptUris.length === 0) {
      clearPhotoCache(services.fileSystem);
      await pinDraft(false);
    }
    setFailedUris(keptUris);
    setProgress(null);
    isRunning.current = false;
  }

  const importRecoveredPhotos = useEffectEvent(() => {
    if (recoveredUris) void runImport(() => importPhotos(recoveredUris));
  });
  useEffect(() => importRecoveredPhotos(), []);

  return {
    progress,
    failedCount: failedUris.length,
    pickPhotos: (source, selectionLimit) => void runImport(() => pickAndImport(source, selectionLimit)),
    retryFailedPhotos: () => void runImport(() => importPhotos(failedUris)),
  };
}
