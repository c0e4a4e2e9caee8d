import { reloadAppAsync } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { readExifDate } from '@/src/shared/diary/exifDate';
import { getPickerDirectoryUri } from '@/src/shared/diary/photoCache';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type {
  DecodedImage,
  PhotoPicker,
  PhotoPickResult,
  PhotoServices,
} from '@/src/shared/services/photoServices';

/** At quality 1 the picker copies the file without compressing it again. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Android 9 and earlier also ask for storage access when the camera opens, and reject with this code. */
const PERMISSION_REJECTED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'canceled' };
  // Only the date leaves this function, since `exif` can hold a location.
  const photos = result.assets.map(({ uri, exif }) => ({ uri, takenDate: readExifDate(exif) }));
  return { status: 'picked', photos };
}

async function takePhoto(): Promise<PhotoPickResult> {
  if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  try {
    return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    if ((error as { code?: string }).code === PERMISSION_REJECTED_CODE) return { status: 'denied' };
    throw error;
  }
}

/** Both systems run the library picker in another process, so it needs no permission. */
async function choosePhotos(selectionLimit: number): Promise<PhotoPickResult> {
  return convertPickerResult(
    await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      exif: true,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    }),
  );
}

async function readPendingResult(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(({ uri }) => uri) : [];
}

/**
 * Replaces the native picker module, and never resolves. Android deletes the camera's output file when it cancels the
 * abandoned call, so that file is renamed first. The next launch finds it in the picker's directory.
 */
async function reloadAfterAbandonedPick(fileSystem: FileSystem): Promise<never> {
  const directoryUri = getPickerDirectoryUri(fileSystem);
  const fileNames = fileSystem.hasPath(directoryUri) ? fileSystem.listDirectory(directoryUri) : [];
  for (const fileName of fileNames) {
    await fileSystem.moveFile(`${directoryUri}/${fileName}`, `${directoryUri}/recovered-${fileName}`);
  }
  await reloadAppAsync('The activity was destroyed during a photo pick');
  // A result would let the caller import or delete the photo while this runtime is being destroyed.
  return new Promise(() => undefined);
}

/**
 * If Android destroys the activity during a pick, that call never settles and every later one is canceled. The new
 * activity mounts the root again in the same runtime, which calls `getPendingPhotoUris`.
 */
function createPhotoPicker(fileSystem: FileSystem): PhotoPicker {
  let unsettledPickCount = 0;
  return {
    async pickPhotos(source, selectionLimit) {
      unsettledPickCount += 1;
      try {
        return await (source === 'camera' ? takePhoto() : choosePhotos(selectionLimit));
      } finally {
        unsettledPickCount -= 1;
      }
    },
    getPendingPhotoUris: () =>
      unsettledPickCount > 0 ? reloadAfterAbandonedPick(fileSystem) : readPendingResult(),
  };
}

/** Both platforms apply the EXIF orientation while loading, and encode from a bitmap, which has no metadata. */
async function decodeImage(uri: string): Promise<DecodedImage> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync().catch((error: unknown) => {
    context.release();
    throw error;
  });
  return {
    width: original.width,
    height: original.height,
    async saveJpeg(size, quality) {
      // Both edges are given: a derived edge is truncated on Android, and fractional on iOS.
      const resized = await context.resize(size).renderAsync();
      try {
        return await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      } finally {
        resized.release();
      }
    },
    release() {
      original.release();
      context.release();
    },
  };
}

export function createDevicePhotoServices(fileSystem: FileSystem): PhotoServices {
  return {
    photoPicker: createPhotoPicker(fileSystem),
    photoResizer: { decodeImage },
    systemSettings: { openSettings },
  };
}
