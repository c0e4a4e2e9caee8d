import type { FileSystem } from '@/src/shared/services/FileSystem';
import { getCaptureDirectoryUri, type ViewCapture } from '@/src/shared/services/ViewCapture';
import { encodeFakeImage, writeCachedImage } from './fakePhotoServices';

/** Writes a fake image whose subject is `capture`. */
export function createFakeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(_view, size) {
      const bytes = encodeFakeImage({ ...size, subject: 'capture' });
      return writeCachedImage(fileSystem, getCaptureDirectoryUri(fileSystem), bytes);
    },
  };
}
