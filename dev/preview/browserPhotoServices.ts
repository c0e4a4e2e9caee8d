import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { writeCachedImage, assertSelectionLimit } from '@/dev/fakes/fakePhotoServices';
import { readExifDate } from '@/src/shared/diary/exifDate';
import { getPickerDirectoryUri, getResizerDirectoryUri } from '@/src/shared/diary/photoCache';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { DecodedImage, PhotoServices } from '@/src/shared/services/photoServices';
import { chooseFiles, createBlob } from './browserFiles';
import type { PreviewOptions } from './previewOptions';

const MAX_EXIF_BYTE_COUNT = 65_536;

/** Takes the last timestamp in the file's header, since the EXIF directory follows the modification time. */
function readTakenDate(fileSystem: FileSystem, uri: string): string | null {
  const handle = fileSystem.openForReading(uri);
  const header = new TextDecoder('latin1').decode(handle.readBytes(0, MAX_EXIF_BYTE_COUNT));
  handle.close();
  return readExifDate({ DateTimeOriginal: header.match(/\d{4}(:\d\d){2} \d\d(:\d\d){2}/g)?.at(-1) });
}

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
        const photos = uris.map((uri) => ({
          uri,
          takenDate: source === 'library' ? readTakenDate(fileSystem, uri) : null,
        }));
        return photos.length > 0 ? { status: 'picked', photos } : { status: 'canceled' };
      },
    },
    photoResizer: { decodeImage: (uri) => decodeImage(fileSystem, uri) },
  };
}
