import { v4 as createUuid } from 'uuid';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { getExportDirectoryUri } from './temporaryFiles';

export interface ExportedFile {
  /** Holds only this export, so a later one cannot overwrite it while another app reads it. */
  directoryUri: string;
  fileName: string;
  uri: string;
  byteCount: number;
  exportedAt: IsoDateTime;
  /** Photos left out because their file is missing. */
  missingPhotoCount: number;
}

export function getNewExportDirectoryUri(fileSystem: FileSystem): string {
  return `${getExportDirectoryUri(fileSystem)}/${createUuid()}`;
}

export function formatBookFileName(localDateTime: string, suffix: string): string {
  return `Tenmoon-diary-${localDateTime.slice(0, 10)}${suffix}`;
}

/** Never rejects, because the next launch deletes whatever remains. */
export async function deleteExportedFile(
  fileSystem: FileSystem,
  { directoryUri }: Pick<ExportedFile, 'directoryUri'>,
): Promise<void> {
  await runCleanupSteps([() => deletePathIfPresent(fileSystem, directoryUri)]);
}
