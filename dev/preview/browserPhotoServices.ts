import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { writeCachedImage, assertSelectionLimit } from '@/dev/fakes/fakePhotoServices';
import { getPickerDirectoryUri, getResizerDirectoryUri } from '@/src/shared/diary/photoCache';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { DecodedImage, PhotoServices } from '@/src/shared/services/photoServices';
import { chooseFiles, createBlob } from './browserFiles';
import type { PreviewOptions } from './previewOptions';

/** As on the phone, decoding applies the EXIF orientation and encoding writes no metadata. */
async function decodeImage(fileSystem: FileSystem, uri: string): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(createBlob(await fileSystem.readFile(uri)));
  return {
    width: bitmap.width,
    height: bitmap.height,
    async saveJpeg({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return { width, height, uri: writeCachedImage(fileSystem, getResizerDirectoryUri(fileSystem), bytes) };
    },
    release: () => bitmap.close(),
  };
}

export function createBrowserPhotoServices(
  { fileSystem, photoPicker }: FakeServices,
  { fault }: PreviewOptions,
): Partial<PhotoServices> {
  return {
    photoPicker: {
      ...photoPicker,
      async pickPhotos(source, selectionLimit) {
        assertSelectionLimit(selectionLimit);
        if (fault === `${source}-denied`) return { status: 'denied' };
        const uris = await chooseFiles(fileSystem, getPickerDirectoryUri(fileSystem), {
          accept: 'image/*',
          multiple: source === 'library',
        });
        // A browser's file chooser has no selection limit.
        for (const uri of uris.splice(selectionLimit)) fileSystem.deletePath(uri);
        return uris.length > 0 ? { status: 'picked', uris } : { status: 'canceled' };
      },
    },
    photoResizer: { decodeImage: (uri) => decodeImage(fileSystem, uri) },
  };
}
