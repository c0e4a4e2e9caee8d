import { v4 as createUuid } from 'uuid';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import { assertCompleteJpeg } from '@/src/shared/services/assertCompleteJpeg';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { ImageFile, PhotoResizer } from '@/src/shared/services/photoServices';
import type { FormPhoto } from './diaryForm';
import { getStoredPhotoSize } from './diaryPhotos';
import type { PhotoKind } from './diaryRecords';
import { deleteCachedPath } from './photoCache';
import { createPhotoFileName, getPhotoUri } from './photoFiles';
import { readPhotoFingerprint } from './photoFingerprint';

const JPEG_QUALITY = 0.8;

/** A resized JPEG in the cache directory. */
export interface ImportedImage extends ImageFile {
  sourceFingerprint: string | null;
}

/** The picked file is no image that the phone can decode. */
export class UnreadableImageError extends ExpectedError {
  override name = 'UnreadableImageError';
}

async function resizePhoto(photoResizer: PhotoResizer, sourceUri: string): Promise<ImageFile> {
  const image = await photoResizer.decodeImage(sourceUri).catch((error: unknown) => {
    throw new UnreadableImageError(String(error));
  });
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
  storeImage: (image: ImportedImage) => Promise<void>,
): Promise<void> {
  let image: ImageFile | undefined;
  try {
    image = await resizePhoto(photoResizer, sourceUri);
    assertCompleteJpeg(fileSystem, image.uri);
    await storeImage({ ...image, sourceFingerprint: readPhotoFingerprint(fileSystem, sourceUri) });
  } catch (error) {
    if (!(error instanceof UnreadableImageError)) assertFreeSpace(fileSystem, 0);
    throw error;
  } finally {
    if (image) deleteCachedPath(fileSystem, image.uri);
  }
  deleteCachedPath(fileSystem, sourceUri);
}

/** Moves `image` into the photo directory. Call it in the storage operation that records the returned photo. */
export async function moveImageToPhotos(
  fileSystem: FileSystem,
  { uri, width, height, sourceFingerprint }: ImportedImage,
  kind: PhotoKind,
): Promise<FormPhoto> {
  const fileName = createPhotoFileName();
  await fileSystem.moveFile(uri, getPhotoUri(fileSystem, fileName));
  return { id: createUuid(), kind, fileName, width, height, sourceFingerprint };
}
