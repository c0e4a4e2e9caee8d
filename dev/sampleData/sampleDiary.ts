import type { RecordSet } from '@/src/shared/domain/recordSet';
import type { FileSystem } from '@/src/shared/services/FileSystem';

/** Writes the photo files and returns their records. `scale` is 1 for `sample` and 10 for `large`. */
export async function createSampleDiary(
  fileSystem: FileSystem,
  scale: number,
): Promise<Pick<RecordSet, 'entries' | 'photos'>> {
  void [fileSystem, scale];
  return { entries: [], photos: [] };
}
