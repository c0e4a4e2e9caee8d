import type { DiaryPhoto } from '@/src/shared/domain/records';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { getPhotoUri } from '@/src/shared/storage/photoFiles';

/** An empty file counts as missing. */
export function hasPhotoFile(fileSystem: FileSystem, photo: DiaryPhoto): boolean {
  return fileSystem.getFileSize(getPhotoUri(fileSystem, photo.fileName)) > 0;
}
