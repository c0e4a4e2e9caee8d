import type { View } from 'react-native';
import type { FileSystem } from './FileSystem';
import type { ImageSize } from './photoServices';

export interface ViewCapture {
  /**
   * Draws `view` into a JPEG of `size` pixels, and returns its URI in the capture directory. `view` must be mounted with
   * `collapsable={false}`, be opaque, have the aspect ratio of `size`, and have displayed its images. Android draws it
   * at its size on the screen and then scales it, so a small view gives a blurred picture.
   */
  captureView(view: View, size: ImageSize): Promise<string>;
}

/** Every launch deletes it. */
export function getCaptureDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/captures`;
}
