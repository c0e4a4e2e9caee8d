import type { FakeServices } from '@/dev/fakes/createFakeServices';
import type { PhotoServices } from '@/src/shared/services/photoServices';
import { chooseFiles } from './browserFiles';
import type { PreviewOptions } from './previewOptions';

export function createBrowserPhotoServices(
  services: FakeServices,
  { fault }: PreviewOptions,
): Partial<PhotoServices> {
  return {
    photoPicker: {
      ...services.photoPicker,
      async pickPhotos(source) {
        if (fault === `${source}-denied`) return { status: 'denied' };
        const uris = await chooseFiles(services.fileSystem, {
          accept: 'image/*',
          multiple: source === 'library',
        });
        return uris.length > 0 ? { status: 'picked', uris } : { status: 'canceled' };
      },
    },
  };
}
