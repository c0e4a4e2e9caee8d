import { v4 as createUuid } from 'uuid';
import { getPickerDirectoryUri, getResizerDirectoryUri } from '@/src/shared/diary/photoCache';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { ImageSize, PhotoServices, PhotoSource } from '@/src/shared/services/photoServices';

/** The content of a fake image file, which is JSON followed by the JPEG end marker. */
interface FakeImage extends ImageSize {
  /** Identifies the picture. Resizing keeps it. */
  subject?: string;
  /** Resizing removes these two. */
  location?: string;
  takenDate?: string;
  quality?: number;
}

/** What the person holding the phone does. Tests replace these fields. */
interface FakePhotoState {
  /** The result of the next pick. Empty cancels it. */
  selection: FakeImage[];
  /** What Android delivers at the next launch. */
  pendingSelection: FakeImage[];
  deniedSources: PhotoSource[];
  settingsOpenCount: number;
}

export interface FakePhotoServices extends PhotoServices {
  photoState: FakePhotoState;
}

/** Writes `bytes` to a new file in `directoryUri`, and returns its URI. */
export function writeCachedImage(fileSystem: FileSystem, directoryUri: string, bytes: Uint8Array): string {
  const uri = `${directoryUri}/${createUuid()}.jpg`;
  fileSystem.createDirectory(directoryUri);
  fileSystem.writeFile(uri, bytes);
  return uri;
}

const JPEG_END_MARKER = [0xff, 0xd9];

export function encodeFakeImage(image: FakeImage): Uint8Array {
  return new Uint8Array([...new TextEncoder().encode(JSON.stringify(image)), ...JPEG_END_MARKER]);
}

export async function readFakeImage(fileSystem: FileSystem, uri: string): Promise<FakeImage> {
  const bytes = await fileSystem.readFile(uri);
  const image = JSON.parse(new TextDecoder().decode(bytes.subarray(0, -JPEG_END_MARKER.length))) as FakeImage;
  if (!(image.width > 0 && image.height > 0)) throw new Error(`${uri} is not an image`);
  return image;
}

/** Both systems read 0 as no limit, and Android throws above 100. */
export function assertSelectionLimit(selectionLimit: number): void {
  if (selectionLimit < 1 || selectionLimit > 100)
    throw new Error(`selectionLimit ${selectionLimit} is outside 1–100`);
}

export function createFakePhotoServices(fileSystem: FileSystem): FakePhotoServices {
  const state: FakePhotoState = {
    selection: [],
    pendingSelection: [],
    deniedSources: [],
    settingsOpenCount: 0,
  };

  function writeImage(image: FakeImage, directoryUri = getPickerDirectoryUri(fileSystem)): string {
    return writeCachedImage(fileSystem, directoryUri, encodeFakeImage(image));
  }

  return {
    photoState: state,
    photoPicker: {
      async pickPhotos(source, selectionLimit) {
        assertSelectionLimit(selectionLimit);
        if (state.deniedSources.includes(source)) return { status: 'denied' };
        const images = state.selection.slice(0, source === 'camera' ? 1 : selectionLimit);
        state.selection = [];
        if (images.length === 0) return { status: 'canceled' };
        const photos = images.map((image) => ({
          uri: writeImage(image),
          takenDate: image.takenDate ?? null,
        }));
        return { status: 'picked', photos };
      },
      getPendingPhotoUris: async () => state.pendingSelection.splice(0).map((image) => writeImage(image)),
    },
    photoResizer: {
      async decodeImage(uri) {
        const { width, height, subject } = await readFakeImage(fileSystem, uri);
        return {
          width,
          height,
          saveJpeg: async (size, quality) => ({
            ...size,
            uri: writeImage({ ...size, subject, quality }, getResizerDirectoryUri(fileSystem)),
          }),
          release: () => undefined,
        };
      },
    },
    systemSettings: {
      async openSettings() {
        state.settingsOpenCount += 1;
      },
    },
  };
}
