import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { View } from 'react-native';
import { assertCompleteJpeg } from '@/src/shared/services/assertCompleteJpeg';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import { SHARE_OPTIONS } from '@/src/shared/services/shareOptions';
import { useServices } from '@/src/shared/services/useServices';
import { getCaptureDirectoryUri } from '@/src/shared/services/ViewCapture';

/** 4:5, which messengers and feeds show uncropped. */
export const PICTURE_PIXEL_SIZE = { width: 1080, height: 1350 };

/**
 * Captures a view as `fileName` and opens the share sheet. The file stays until the next launch, because Android's
 * receiver can read it after the sheet has closed.
 */
export function useSharePicture(fileName: string): UseMutationResult<void, Error, View> {
  const { fileSystem, shareSheet, viewCapture } = useServices();
  const uri = `${getCaptureDirectoryUri(fileSystem)}/${fileName}`;

  async function writePicture(view: View): Promise<void> {
    const captureUri = await viewCapture.captureView(view, PICTURE_PIXEL_SIZE);
    assertCompleteJpeg(fileSystem, captureUri);
    deletePathIfPresent(fileSystem, uri);
    await fileSystem.moveFile(captureUri, uri);
  }

  return useMutation({
    async mutationFn(view: View) {
      await writePicture(view).catch((error: unknown) => {
        assertFreeSpace(fileSystem, 0);
        throw error;
      });
      await shareSheet.shareFile(uri, SHARE_OPTIONS.jpeg);
    },
  });
}
