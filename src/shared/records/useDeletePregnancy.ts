import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteRow } from '@/src/shared/database/sql';
import { useReloadQueries } from '@/src/shared/database/useReloadQueries';
import { useStorage } from '@/src/shared/database/useStorage';
import { deleteUnreferencedPhotos } from '@/src/shared/diary/photoFiles';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { PREGNANCY_TYPE } from '@/src/shared/pregnancy/pregnancyRecord';
import { useServices } from '@/src/shared/services/useServices';

/** Deletes one pregnancy and, by cascade, its records and photos. */
export function useDeletePregnancy(): UseMutationResult<void, Error, string> {
  const { fileSystem, imageCache } = useServices();
  const storage = useStorage();
  const reloadQueries = useReloadQueries();

  return useMutation({
    async mutationFn(pregnancyId: string) {
      await storage.runOperation(async (database) => {
        await deleteRow(database, PREGNANCY_TYPE, pregnancyId);
        // The next launch deletes the photos that a failed step leaves.
        await runCleanupSteps([
          () => deleteUnreferencedPhotos(database, fileSystem),
          () => database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'),
          () => imageCache.clearCache(),
        ]);
      });
      await reloadQueries();
    },
  });
}
