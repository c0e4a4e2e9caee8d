import {
  deleteStagingFiles,
  getExportDirectoryUri,
  getPickedDocumentDirectoryUri,
  getPrintDirectoryUri,
} from '@/src/shared/backup/temporaryFiles';
import type { StorageServices } from '@/src/shared/database/AppStorage';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import { emptyTrash } from '@/src/shared/services/trash';
import { getCaptureDirectoryUri } from '@/src/shared/services/ViewCapture';

/**
 * Deletes what an earlier run left: restore staging, shared exports, picked documents, PDFs, captures and trash. Call
 * it before an export or a restore can start. The image picker's cache stays, because Android can deliver a pending
 * camera photo after launch. Resolves with the errors, and the next launch tries again.
 */
export function deleteTemporaryFiles(services: StorageServices): Promise<unknown[]> {
  const { fileSystem } = services;
  return runCleanupSteps([
    () => deleteStagingFiles(services),
    () => deletePathIfPresent(fileSystem, getExportDirectoryUri(fileSystem)),
    () => deletePathIfPresent(fileSystem, getPickedDocumentDirectoryUri(fileSystem)),
    () => deletePathIfPresent(fileSystem, getPrintDirectoryUri(fileSystem)),
    () => deletePathIfPresent(fileSystem, getCaptureDirectoryUri(fileSystem)),
    async () => void (await emptyTrash(fileSystem)),
  ]);
}
