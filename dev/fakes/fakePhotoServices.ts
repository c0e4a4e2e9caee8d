import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { PhotoServices } from '@/src/shared/services/photoServices';

export type FakePhotoServices = PhotoServices;

export function createFakePhotoServices(fileSystem: FileSystem): FakePhotoServices {
  return {
    photoPicker: { pickPhotos: async () => ({ status: 'canceled' }), getPendingPhotoUris: async () => [] },
    photoResizer: {
      async decodeImage(uri) {
        await fileSystem.readFile(uri);
        throw new Error(`${uri} is not an image`);
      },
    },
    systemSettings: { openSettings: async () => undefined },
  };
}
