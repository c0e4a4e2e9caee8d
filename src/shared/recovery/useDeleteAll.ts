import { t } from '@lingui/core/macro';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useStorage } from '@/src/shared/database/useStorage';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { endUndoRun } from '@/src/shared/stores/undoRun';
import { deleteAllData } from './deleteAllData';

/** On success the app starts again, at Setup. */
export function useDeleteAll(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const errors = [
        ...(await deleteAllData(services, storage)),
        ...(await runCleanupSteps([() => services.imageCache.clearCache()])),
      ];
      const message =
        errors.length === 0
          ? t`All data was deleted.`
          : t`Your records were deleted, but some files could not be. Uninstalling Tenmoon removes them.`;
      endUndoRun();
      openPregnancy(null);
      showToast(message, { isForNextScreen: true });
      await queryClient.resetQueries();
    },
  });
}
