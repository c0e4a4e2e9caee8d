import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { getPickedDocumentDirectoryUri } from '@/src/shared/backup/temporaryFiles';
import type { TransferServices } from '@/src/shared/services/transferServices';
import { chooseFiles, downloadFile } from './browserFiles';

export function createBrowserTransferServices({ fileSystem }: FakeServices): Partial<TransferServices> {
  return {
    documentPicker: {
      pickDocument: async () =>
        (await chooseFiles(fileSystem, getPickedDocumentDirectoryUri(fileSystem), {}))[0] ?? null,
    },
    directoryPicker: {
      pickDirectory: async () => ({
        async copyFile(sourceUri) {
          await downloadFile(fileSystem, sourceUri);
          return fileSystem.getFileSize(sourceUri);
        },
      }),
    },
    shareSheet: { shareFile: (uri) => downloadFile(fileSystem, uri) },
  };
}
