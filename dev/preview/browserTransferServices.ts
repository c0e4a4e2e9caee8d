import { Asset } from 'expo-asset';
import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { FONT_ASSETS } from '@/src/components/text/typography';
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
    fontFiles: {
      async readHeadingFont() {
        const response = await fetch(Asset.fromModule(FONT_ASSETS.Fraunces_600SemiBold).uri);
        return new Uint8Array(await response.arrayBuffer());
      },
    },
    shareSheet: { shareFile: (uri) => downloadFile(fileSystem, uri) },
  };
}
