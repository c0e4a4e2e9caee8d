import { listReferencedFileNames, mapPhotoFiles } from '@/src/shared/diary/photoFileReferences';
import { readPhotoSizes } from '@/src/shared/diary/photoFiles';
import type { RecordLists } from '@/src/shared/records/recordTypes';
import type { FileSystem } from '@/src/shared/services/FileSystem';

export interface PhotoFiles {
  /** The size of each file that exists, by name. */
  photoSizes: Map<string, number>;
  missingPhotoCount: number;
}

/** Returns `records` without the photos whose file is missing or empty. */
export async function dropMissingPhotos<Records extends Pick<RecordLists, 'photos' | 'drafts'>>(
  fileSystem: FileSystem,
  records: Records,
): Promise<{ records: Records; photoFiles: PhotoFiles }> {
  const allSizes = await readPhotoSizes(fileSystem, listReferencedFileNames(records));
  const photoSizes = new Map([...allSizes].filter(([, byteCount]) => byteCount > 0));
  return {
    records: mapPhotoFiles(records, ({ fileName }) => (photoSizes.has(fileName) ? fileName : undefined)),
    photoFiles: { photoSizes, missingPhotoCount: allSizes.size - photoSizes.size },
  };
}
