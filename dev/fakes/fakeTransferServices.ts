import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { TransferServices } from '@/src/shared/services/transferServices';

export interface FakeTransferServices extends TransferServices {
  /** The content of each shared file, by URI. */
  sharedFiles: Map<string, Uint8Array>;
}

export function createFakeTransferServices(fileSystem: FileSystem): FakeTransferServices {
  const sharedFiles = new Map<string, Uint8Array>();
  return {
    sharedFiles,
    documentPicker: { pickDocument: async () => null },
    directoryPicker: { pickDirectory: async () => null },
    shareSheet: { shareFile: async (uri) => void sharedFiles.set(uri, await fileSystem.readFile(uri)) },
    imageCache: { clearCache: async () => undefined },
  };
}
