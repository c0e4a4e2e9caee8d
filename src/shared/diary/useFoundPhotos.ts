import { t } from '@lingui/core/macro';
import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  useStorage,
  useStorageMutation,
  useStorageQuery,
  type StorageQuery,
} from '@/src/shared/database/useStorage';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { useCancelableTask, type CancelableTask } from '@/src/shared/tasks/useCancelableTask';
import { convertFoundPhotosToEntries, selectFoundPhotoNames, unregisterFoundPhotos } from './foundPhotos';
import { deleteUnreferencedPhotos } from './photoFiles';
import { DIARY_KEY } from './useDiary';

const FOUND_PHOTOS_KEY = [...DIARY_KEY, 'foundPhotos'];

export const FOUND_PHOTOS_QUERY: StorageQuery<string[]> = {
  queryKey: FOUND_PHOTOS_KEY,
  selectData: selectFoundPhotoNames,
};

export function useFoundPhotoNames(): UseQueryResult<string[]> {
  return useStorageQuery(FOUND_PHOTOS_QUERY);
}

/** The result is the number of photos that became part of the diary. */
export function useKeepFoundPhotos(): CancelableTask<void, number> {
  const services = useServices();
  const storage = useStorage();
  const pregnancyId = usePregnancy().id;
  const queryClient = useQueryClient();

  return useCancelableTask(
    async (_input: void, control) => {
      const count = await storage.runOperation((database) =>
        convertFoundPhotosToEntries(services, database, pregnancyId, control),
      );
      await queryClient.invalidateQueries({ queryKey: DIARY_KEY });
      return count;
    },
    t`Canceled. Nothing on this phone has changed.`,
  );
}

export function useDeleteFoundPhotos(): UseMutationResult<void, Error, string[]> {
  const { fileSystem } = useServices();
  return useStorageMutation([FOUND_PHOTOS_KEY], async (database, fileNames) => {
    await unregisterFoundPhotos(database, fileNames);
    await deleteUnreferencedPhotos(database, fileSystem);
  });
}
