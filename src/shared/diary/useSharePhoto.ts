import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { SHARE_OPTIONS } from '@/src/shared/services/shareOptions';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { getPhotoUri } from './photoFiles';

/** Returns a function that opens the share sheet for a stored photo. It does nothing while the sheet is open. */
export function useSharePhoto(): (fileName: string) => void {
  const { fileSystem, shareSheet } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn(fileName: string) {
      const uri = getPhotoUri(fileSystem, fileName);
      if (!fileSystem.hasPath(uri)) return showToast(t`This photo is missing, so it can’t be shared.`);
      await shareSheet.shareFile(uri, SHARE_OPTIONS.jpeg);
    },
    onError: () => showToast(t`The photo couldn’t be shared. Please try again.`),
  });
  return (fileName) => {
    if (!isPending) mutate(fileName);
  };
}
