import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteAllData } from '@/src/shared/backup/deleteAllData';
import { useServices } from '@/src/shared/services/AppServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { useBackupContext, useReloadQueries } from './useBackupContext';
import { useCrashReporter } from './useCrashReporter';

/** On success the pregnancy is gone, so the navigator returns to Setup by itself. */
export function useDeleteAll(): UseMutationResult<void, Error, void> {
  const context = useBackupContext();
  const { imageCache } = useServices();
  const crashReporter = useCrashReporter();
  const reloadQueries = useReloadQueries();
  return useMutation({
    async mutationFn() {
      const cleanupErrors = await deleteAllData(context, [
        () => imageCache.clearCache(),
        async () => crashReporter.deleteQueuedReports(),
      ]);
      await reloadQueries();
      showToast(
        cleanupErrors.length === 0
          ? 'All data was deleted.'
          : 'Your records were deleted, but some files could not be. Uninstalling Tenmoon removes them.',
      );
    },
  });
}
