import type { FakeServices } from '@/dev/fakes/createFakeServices';
import type { TransferServices } from '@/src/shared/services/transferServices';
import { chooseFiles, downloadFile } from './browserFiles';

export function createBrowserTransferServices({ fileSystem }: FakeServices): Partial<TransferServices> {
  return {
    documentPicker: { pickDocument: async () => (await chooseFiles(fileSystem, {}))[0] ?? null },
    shareSheet: { shareFile: (uri) => downloadFile(fileSystem, uri) },
  };
}
