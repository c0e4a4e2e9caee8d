import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { DocumentPicker } from '@/src/shared/services/transferServices';
import { deleteFileIfPresent } from './deleteFileIfPresent';

/** Every launch deletes this directory of the cache. */
const COPY_DIRECTORY_NAME = 'DocumentPicker';

/** Passes a new path in the cache to `writeFile`, and returns its URI. A failure leaves no file. */
async function writeCachedFile(writeFile: (destination: File) => Promise<void>): Promise<string> {
  const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const destination = new File(directory, createUuid());
  try {
    await writeFile(destination);
    return destination.uri;
  } catch (error) {
    deleteFileIfPresent(destination);
    throw error;
  }
}

/** iOS returns a copy that it imported to a directory outside the cache. */
async function moveImportedCopy({ uri }: DocumentPickerAsset): Promise<string> {
  try {
    return await writeCachedFile((destination) => new File(uri).move(destination));
  } finally {
    deleteFileIfPresent(new File(uri));
  }
}

/** Android returns the user's own document. */
function copyOriginalDocument({ uri, size }: DocumentPickerAsset): Promise<string> {
  return writeCachedFile(async (destination) => {
    await new File(uri).copy(destination);
    // `copy` transfers the descriptor's length, which is 0 if the provider streams through a pipe.
    if (destination.size === 0 && size !== 0) await copyAsync({ from: uri, to: destination.uri });
  });
}

async function pickDocument(): Promise<string | null> {
  const { assets } = await getDocumentAsync({
    // `.pregbackup` has no MIME type.
    type: '*/*',
    // Both platforms would copy on the UI thread.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  return Platform.OS === 'ios' ? moveImportedCopy(asset) : copyOriginalDocument(asset);
}

export const deviceDocumentPicker: DocumentPicker = { pickDocument };
