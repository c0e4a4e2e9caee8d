/** A picked directory is never listed: on Android that costs one synchronous provider query for each child. */
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DirectoryPicker, PickedDirectory } from '@/src/shared/services/transferServices';
import { deleteFileIfPresent } from './deleteFileIfPresent';

/** The error codes with which iOS and Android reject a canceled directory picker. */
const CANCEL_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Android's providers append an extension that matches any other type. */
const BINARY_MIME_TYPE = 'application/octet-stream';

const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

/** Runs `writeCopy` and returns the size of `copy`. Deletes an incomplete copy, which would look like a backup. */
async function writeCompleteCopy(source: File, copy: File, writeCopy: () => Promise<void>): Promise<number> {
  try {
    await writeCopy();
    const byteCount = copy.size;
    if (byteCount !== source.size) throw new Error(`Copied ${byteCount} of ${source.size} bytes`);
    return byteCount;
  } catch (error) {
    deleteFileIfPresent(copy);
    throw error;
  }
}

async function copyIntoIosDirectory(source: File, directory: Directory): Promise<number> {
  const copy = new File(directory, source.name);
  if (copy.exists) throw new Error(`File ${source.name} already exists`);
  return writeCompleteCopy(source, copy, () => source.copy(copy));
}

/** `destination` is not opened as a handle, whose descriptor Android closes at the next garbage collection. */
async function writeInChunks(source: File, destination: File): Promise<void> {
  const handle = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTE_COUNT) {
      destination.write(handle.readBytes(CHUNK_BYTE_COUNT), { append: offset > 0 });
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
  }
}

/**
 * `copy` is not used: it does not return the new document's URI, and it deletes a document that is its destination.
 * The provider gives the new document another name if that of `source` exists.
 */
async function copyIntoAndroidDirectory(source: File, directory: Directory): Promise<number> {
  const copy = directory.createFile(source.name, BINARY_MIME_TYPE);
  return writeCompleteCopy(source, copy, () => writeInChunks(source, copy));
}

const copyIntoDirectory = Platform.OS === 'ios' ? copyIntoIosDirectory : copyIntoAndroidDirectory;

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { copyFile: (sourceUri) => copyIntoDirectory(new File(sourceUri), directory) };
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code?: string }).code)) return null;
    throw error;
  }
}

export const deviceDirectoryPicker: DirectoryPicker = { pickDirectory };
