import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStorage } from '@/src/shared/database/useStorage';
import { writePendingPick } from '@/src/shared/diary/pendingPick';
import { clearPhotoCache, deleteCachedPath } from '@/src/shared/diary/photoCache';
import { usePhotoPicker } from '@/src/shared/diary/usePhotoPicker';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { MAX_SELECTION_COUNT } from '@/src/shared/services/photoServices';
import { useServices } from '@/src/shared/services/useServices';
import { listCandidates, type ImportCandidate } from './importCandidates';
import { selectStoredFingerprints } from './importRepository';

export interface PickedPhotos {
  candidates: ImportCandidate[];
  /** The picked photos that the diary already has. */
  skippedCount: number;
}

/** Opens the library. The data is null after a cancel. The picker's copies are deleted when the caller unmounts. */
export function usePickedPhotos(): UseMutationResult<PickedPhotos | null, Error, void> {
  const { fileSystem } = useServices();
  const storage = useStorage();
  const { id: pregnancyId, dueDate } = usePregnancy();
  const openPicker = usePhotoPicker();
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      clearPhotoCache(fileSystem);
    };
  }, [fileSystem]);

  return useMutation({
    async mutationFn() {
      clearPhotoCache(fileSystem);
      writePendingPick(fileSystem, { destination: 'importByDate' });
      const photos = await openPicker('library', MAX_SELECTION_COUNT);
      // The picker copies its files after it closes, and the user can leave meanwhile.
      if (!isMounted.current) {
        for (const { uri } of photos) deleteCachedPath(fileSystem, uri);
        return null;
      }
      const fingerprints = await storage.runOperation((database) =>
        selectStoredFingerprints(database, pregnancyId),
      );
      const candidates = await listCandidates(fileSystem, photos, fingerprints, getRecordDateRange(dueDate));
      if (candidates.length === 0) clearPhotoCache(fileSystem);
      return photos.length > 0 ? { candidates, skippedCount: photos.length - candidates.length } : null;
    },
  });
}
