import { t } from '@lingui/core/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shareExportedFile, shareNewFile } from '@/src/shared/backup/deliverArchive';
import { exportArchive } from '@/src/shared/backup/exportArchive';
import { describeExportFailure } from '@/src/shared/backup/failureText';
import { useBackupContext } from '@/src/shared/backup/useBackupContext';
import type { BookAssets } from '@/src/shared/book/Book';
import { COVER_SIZE } from '@/src/shared/book/pageFormat';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { AppServices } from '@/src/shared/services/AppServices';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { useCancelableTask, type CancelableTask } from '@/src/shared/tasks/useCancelableTask';
import { exportPdf, type BookVolume } from './exportPdf';

export type BookFormat = 'epub' | 'pdf';

export interface ExportedBook {
  format: BookFormat;
  volumes: BookVolume[];
}

async function readBookAssets(
  { viewCapture, fileSystem, fontFiles }: AppServices,
  coverView: View | null,
): Promise<BookAssets> {
  if (!coverView) throw new Error('coverView is not mounted');
  const coverUri = await viewCapture.captureView(coverView, COVER_SIZE);
  try {
    return { coverBytes: await fileSystem.readFile(coverUri), fontBytes: await fontFiles.readHeadingFont() };
  } finally {
    fileSystem.deletePath(coverUri);
  }
}

/** Makes the book, and shares it if it is one file. `coverRef` must stay mounted until the first progress report. */
export function useBookExport(coverRef: RefObject<View | null>): CancelableTask<BookFormat, ExportedBook> {
  const services = useServices();
  const context = { ...services, ...useBackupContext() };
  const pregnancyId = usePregnancy().id;
  return useCancelableTask(
    async (format: BookFormat, control) => {
      const request = { pregnancyId, assets: await readBookAssets(services, coverRef.current) };
      const volumes =
        format === 'pdf'
          ? await exportPdf(context, request, control)
          : [{ ...(await exportArchive(context, { type: 'epub', ...request }, control)), label: null }];
      const [onlyVolume, ...otherVolumes] = volumes;
      if (onlyVolume && otherVolumes.length === 0) await shareNewFile(services, format, onlyVolume);
      return { format, volumes };
    },
    t`Canceled. No book was made.`,
  );
}

/** Shares a file of `format` again, or one volume of several. */
export function useShareVolume(format: BookFormat): UseMutationResult<void, Error, BookVolume> {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: (volume: BookVolume) => shareExportedFile(shareSheet, format, volume),
    onError: (error) => showToast(describeExportFailure(error).message),
  });
}
