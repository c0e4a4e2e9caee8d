import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { getCaptureDirectoryUri, type ViewCapture } from '@/src/shared/services/ViewCapture';

const JPEG_QUALITY = 0.92;

/** The library writes to iOS's temporary directory or Android's external cache, which no cleanup of the app reaches. */
export function createDeviceViewCapture(fileSystem: FileSystem): ViewCapture {
  const isIos = Platform.OS === 'ios';
  const directoryUri = getCaptureDirectoryUri(fileSystem);
  return {
    async captureView(view, { width, height }) {
      // iOS takes the size in points and returns a path. Android takes pixels and returns a URI.
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const location = await captureRef(view, {
        format: 'jpg',
        quality: JPEG_QUALITY,
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      try {
        const uri = `${directoryUri}/${createUuid()}.jpg`;
        fileSystem.createDirectory(directoryUri);
        await fileSystem.moveFile(isIos ? `file://${location}` : location, uri);
        return uri;
      } catch (error) {
        releaseCapture(location);
        throw error;
      }
    },
  };
}
