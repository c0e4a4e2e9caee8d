import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedDirectory, TransferServices } from '@/src/shared/services/transferServices';

/** The error codes with which iOS and Android reject a canceled directory picker. */
const CANCEL_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDocument(): Promise<string | null> {
  const { assets } = await getDocumentAsync({
    // `.pregbackup` has no MIME type.
    type: '*/*',
    // iOS already imports a copy. A second one in the cache would leave the first out of the app's reach.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  return assets?.[0]?.uri ?? null;
}

async function copyIntoDirectory(source: File, directory: Directory): Promise<number> {
  const existingUris = new Set(directory.list().map((child) => child.uri));
  const listNewChildren = (): (Directory | File)[] =>
    directory.list().filter((child) => !existingUris.has(child.uri));
  const hasSourceName = (child: Directory | File): boolean => child.name.endsWith(source.name);
  try {
    await source.copy(directory);
  } catch (error) {
    // A partial copy would look like a backup.
    listNewChildren().find(hasSourceName)?.delete();
    throw error;
  }
  // `name` comes from the URI, which some Android providers fill with an opaque id.
  const newChildren = listNewChildren();
  return (newChildren.find(hasSourceName) ?? newChildren[0])?.size ?? 0;
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { copyFile: (sourceUri) => copyIntoDirectory(new File(sourceUri), directory) };
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code?: string }).code)) return null;
    throw error;
  }
}

export const deviceTransferServices: TransferServices = {
  documentPicker: { pickDocument },
  directoryPicker: { pickDirectory },
  shareSheet: { shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }) },
  imageCache: {
    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  },
};
