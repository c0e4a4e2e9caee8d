import { getStoredPhotoSize } from '@/src/shared/domain/diaryPhotos';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { ImageFile, PhotoResizer } from '@/src/shared/services/photoServices';
import { deleteCachedPath } from './photoCache';

const JPEG_QUALITY = 0.8;

async function resizePhoto(photoResizer: PhotoResizer, sourceUri: string): Promise<ImageFile> {
  const image = await photoResizer.decodeImage(sourceUri);
  try {
    return await image.saveJpeg(getStoredPhotoSize(image), JPEG_QUALITY);
  } finally {
    image.release();
  }
}

/** Resizes the picked file `sourceUri` and passes the result to `storeImage`. Deletes the source only on success. */
export async function importPhoto(
  { fileSystem, photoResizer }: { fileSystem: FileSystem; photoResizer: PhotoResizer },
  sourceUri: string,
  storeImage: (image: ImageFile) => Promise<void>,
): Promise<void> {
  const image = await resizePhoto(photoResizer, sourceUri);
  try {
    await storeImage(image);
  } finally {
    deleteCachedPath(fileSystem, image.uri);
  }
  deleteCachedPath(fileSystem, sourceUri);
}
