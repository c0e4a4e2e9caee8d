import { calculateCrc32 } from '@/src/shared/archive/crc32';
import type { DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { selectFoundPhotoNames, unregisterFoundPhotos } from '@/src/shared/diary/foundPhotos';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';

/** Unregisters each found photo of which a restore has stored a copy, so that the user is not offered it again. */
export async function unregisterRestoredPhotos(
  database: SqlConnection,
  fileSystem: FileSystem,
  restoredPhotos: DiaryPhoto[],
): Promise<void> {
  const foundNames = await selectFoundPhotoNames(database);
  if (foundNames.length === 0) return;

  async function readFingerprint(fileName: string): Promise<string> {
    const uri = getPhotoUri(fileSystem, fileName);
    const bytes = fileSystem.hasPath(uri) ? await fileSystem.readFile(uri) : new Uint8Array();
    return `${bytes.length}:${calculateCrc32(bytes)}`;
  }

  const restoredFingerprints = new Set<string>();
  for (const { fileName } of restoredPhotos) restoredFingerprints.add(await readFingerprint(fileName));
  const duplicateNames: string[] = [];
  for (const fileName of foundNames) {
    if (restoredFingerprints.has(await readFingerprint(fileName))) duplicateNames.push(fileName);
  }
  await unregisterFoundPhotos(database, duplicateNames);
}
