import type { BookPhoto } from '@/src/shared/book/Book';
import { TEXT_WIDTH } from '@/src/shared/book/pageFormat';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import type { AppServices } from '@/src/shared/services/AppServices';
import type { ImageSize } from '@/src/shared/services/photoServices';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';

const POINTS_PER_INCH = 72;
const PIXELS_PER_INCH = 260;
const JPEG_QUALITY = 0.8;

type ScaleServices = Pick<AppServices, 'fileSystem' | 'photoResizer'>;

interface ScaledPhoto {
  fileName: string;
  byteCount: number;
}

/** Returns the pixels that `image` needs to fill `widthFraction` of the text width, and never more than it has. */
function getPrintSize({ width, height }: ImageSize, widthFraction: number): ImageSize {
  const scale = Math.min((widthFraction * TEXT_WIDTH * PIXELS_PER_INCH) / POINTS_PER_INCH / width, 1);
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Returns the size of the file written to `uri`, or null if the stored file is no image. */
async function scalePhoto(
  { fileSystem, photoResizer }: ScaleServices,
  photo: BookPhoto,
  uri: string,
): Promise<number | null> {
  const image = await photoResizer.decodeImage(getPhotoUri(fileSystem, photo.fileName)).catch(() => null);
  if (!image) return null;
  try {
    const file = await image.saveJpeg(getPrintSize(image, photo.widthFraction), JPEG_QUALITY);
    await fileSystem.moveFile(file.uri, uri);
    return fileSystem.getFileSize(uri);
  } finally {
    image.release();
  }
}

/** Writes each of `photos` into `directoryUri` at the size of its slot, with one image in memory at a time. */
export async function scalePhotos(
  services: ScaleServices,
  photos: BookPhoto[],
  directoryUri: string,
  control: TaskControl,
): Promise<Map<BookPhoto, ScaledPhoto>> {
  const scaledPhotos = new Map<BookPhoto, ScaledPhoto>();
  services.fileSystem.createDirectory(directoryUri);
  for (const [index, photo] of photos.entries()) {
    reportProgress(control, index / photos.length);
    const fileName = `${index}.jpg`;
    const byteCount = await scalePhoto(services, photo, `${directoryUri}/${fileName}`);
    if (byteCount !== null) scaledPhotos.set(photo, { fileName, byteCount });
  }
  return scaledPhotos;
}
