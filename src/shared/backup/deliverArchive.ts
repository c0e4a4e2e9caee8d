import { CopyFailedError } from '@/src/shared/archive/archiveErrors';
import { SystemUiError } from '@/src/shared/errors/SystemUiError';
import type { AppServices } from '@/src/shared/services/AppServices';
import { SHARE_OPTIONS } from '@/src/shared/services/shareOptions';
import type { PickedDirectory, ShareSheet } from '@/src/shared/services/transferServices';
import type { TaskControl } from '@/src/shared/tasks/taskControl';
import type { BackupContext } from './BackupContext';
import { exportArchive } from './exportArchive';
import { deleteExportedFile, type ExportedFile } from './exportedFile';

type FileType = keyof typeof SHARE_OPTIONS;

/** A shared file stays in the cache until the next launch, because the receiving app may read it later. */
export async function shareExportedFile(
  shareSheet: ShareSheet,
  type: FileType,
  file: ExportedFile,
): Promise<void> {
  await shareSheet.shareFile(file.uri, SHARE_OPTIONS[type]).catch((error: unknown) => {
    throw new SystemUiError('shareSheet', error);
  });
}

/** Shares `file` for the first time, and deletes it if that fails. */
export async function shareNewFile(
  { shareSheet, fileSystem }: Pick<AppServices, 'shareSheet' | 'fileSystem'>,
  type: FileType,
  file: ExportedFile,
): Promise<void> {
  try {
    await shareExportedFile(shareSheet, type, file);
  } catch (error) {
    await deleteExportedFile(fileSystem, file);
    throw error;
  }
}

/** Resolves only if `directory` holds a copy of the full size. */
export async function saveFullBackup(
  context: BackupContext,
  directory: PickedDirectory,
  control: TaskControl,
): Promise<ExportedFile> {
  const file = await exportArchive(context, { type: 'fullBackup' }, control);
  try {
    const copiedByteCount = await directory.copyFile(file.uri).catch((error: unknown) => {
      throw new CopyFailedError(String(error));
    });
    if (copiedByteCount !== file.byteCount) {
      throw new CopyFailedError(`Copied ${copiedByteCount} of ${file.byteCount} bytes`);
    }
    return file;
  } finally {
    await deleteExportedFile(context.fileSystem, file);
  }
}
