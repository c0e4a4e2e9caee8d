import { z } from 'zod';
import { dateSchema } from '@/src/shared/database/columnSchemas';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { diaryPhotoSchema } from './diaryRecords';

const draftPickSchema = z.object({
  destination: z.literal('draft'),
  pregnancyId: z.string(),
  draftId: z.string(),
  date: dateSchema.nullable(),
  kind: diaryPhotoSchema.shape.kind,
});

const pendingPickSchema = z.union([draftPickSchema, z.object({ destination: z.literal('importByDate') })]);

export type DraftPick = z.infer<typeof draftPickSchema>;

/** The destination of the photos in the picker's directory. It is a file, so that the launch after a kill finds it. */
export type PendingPick = z.infer<typeof pendingPickSchema>;

export function getPendingPickUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/pendingPick.json`;
}

/** Call it before the picker opens. `clearPhotoCache` deletes the file. */
export function writePendingPick(fileSystem: FileSystem, pendingPick: PendingPick): void {
  try {
    fileSystem.writeFile(
      getPendingPickUri(fileSystem),
      new TextEncoder().encode(JSON.stringify(pendingPick)),
    );
  } catch {
    // A full disk must not stop the camera. A photo without a destination is recovered into a new entry.
  }
}

/** Returns null for a missing or truncated file. */
export async function readPendingPick(fileSystem: FileSystem): Promise<PendingPick | null> {
  try {
    const bytes = await fileSystem.readFile(getPendingPickUri(fileSystem));
    return pendingPickSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return null;
  }
}
