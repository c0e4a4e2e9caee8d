import type { FileSystem } from '@/src/shared/services/FileSystem';
import { ArchiveError, InsufficientSpaceError, type ExceededLimit } from './errors';

/** Export and restore share these maximums. `tooManyEntries` counts ZIP entries, and the others count bytes. */
export const ARCHIVE_LIMITS: Record<ExceededLimit, number> = {
  fileTooLarge: 2e9,
  tooManyEntries: 20_000,
  photoTooLarge: 20e6,
  textTooLarge: 64e6,
};

/** Left free for the database journal and the operating system. */
const RESERVED_BYTE_COUNT = 10e6;

export function assertWithinLimit(limit: ExceededLimit, value: number): void {
  if (value > ARCHIVE_LIMITS[limit]) {
    throw new ArchiveError(limit, `${value} exceeds the ${limit} limit of ${ARCHIVE_LIMITS[limit]}`);
  }
}

export function assertFreeSpace(fileSystem: FileSystem, byteCount: number): void {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - fileSystem.getAvailableByteCount();
  if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount);
}
